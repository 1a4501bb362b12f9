{# Mail clients drop most stylesheets, so only the dark overrides are not inline. #}
<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ subject }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        body { background: #191c1c !important; color: #e1e3e2 !important; }
        .card { background: #2e3131 !important; border-color: #454747 !important; }
        .brand { color: #90d882 !important; }
        .code { background: #21451e !important; color: #abf59b !important; }
        .quotation { background: #454747 !important; }
        .footer { color: #c5c7c6 !important; }
      }
    </style>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f8f9f8; color: #191c1c; font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; word-break: break-word">
      <p class="brand" style="margin: 0 0 16px; color: #296c24; font-size: 24px; font-weight: 800; text-align: center">Fernfork</p>
      <div class="card" style="padding: 24px 24px 8px; border: 1px solid #e1e3e2; border-radius: 18px; background: #ffffff">
        <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 1.3">{{ heading }}</h1>
        {% for paragraph in paragraphs %}
          <p style="margin: 0 0 16px">{{ paragraph }}</p>
        {% endfor %}
        {% if code %}
          <p class="code" style="margin: 0 0 16px; padding: 16px 0; border-radius: 14px; background: #ddf3d5; color: #0a530c; font-size: 28px; font-weight: 700; letter-spacing: 4px; text-align: center">{{ code }}</p>
        {% endif %}
        {% if quotation %}
          <blockquote class="quotation" style="margin: 0 0 16px; padding: 12px 16px; border-radius: 14px; background: #f0f1f0; white-space: pre-line">{{ quotation }}</blockquote>
        {% endif %}
        {% for paragraph in closing_paragraphs %}
          <p style="margin: 0 0 16px">{{ paragraph }}</p>
        {% endfor %}
      </div>
      <p class="footer" style="margin: 16px 0 0; color: #5c5f5e; font-size: 14px; text-align: center">Need help? Reply to this email.</p>
    </div>
  </body>
</html>
