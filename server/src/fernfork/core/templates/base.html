<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <meta name="color-scheme" content="light dark">
    <title>{% block title required %}{% endblock %} · Fernfork</title>
    <link rel="icon" href="data:,">
    {% block head %}{% endblock %}
    <style nonce="{{ csp_nonce }}">
      {% include "core/templates/pages.css" %}
      {% block styles %}{% endblock %}
    </style>
  </head>
  <body class="{% block layout %}{% endblock %}">
    <header class="brand">
      <span class="brand-mark">{% include "core/templates/logo.svg" %}</span>
      Fernfork
    </header>
    <div class="panel">
      <main>{% block content required %}{% endblock %}</main>
      {% block footer %}
        <footer>
          <a href="/privacy">Privacy</a>
          <a href="/terms">Terms</a>
          <a href="/delete-account">Delete account</a>
          <a href="mailto:{{ support_email }}">Help</a>
        </footer>
      {% endblock %}
    </div>
  </body>
</html>
