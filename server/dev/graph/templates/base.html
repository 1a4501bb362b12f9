<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Fake Facebook</title>
    <style>
      body { font: 16px/1.5 system-ui, sans-serif; margin: 2rem auto; max-width: 26rem; padding: 0 1rem; }
      label { display: block; padding: 0.6rem 0; }
      button { font: inherit; margin-top: 1rem; min-height: 44px; padding: 0 1.25rem; }
    </style>
  </head>
  <body>
    <main>
      <h1>Fake Facebook</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
