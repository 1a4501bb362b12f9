{% extends "auth/templates/form.html" %}
{% block title %}Enter your code{% endblock %}
{% block styles %}
  #code { font-size: 1.5rem; font-weight: 600; font-variant-numeric: tabular-nums; letter-spacing: 0.25em; text-align: center; }
{% endblock %}
{% block content %}
  <h1>Check your email</h1>
  <p class="lead">We’ve sent a code to <strong>{{ attempt.email }}</strong>. It works for {{ code_lifetime_minutes }} minutes.</p>
  {% if is_resent %}<p class="notice" role="status">We’ve sent a new code. Earlier codes no longer work.</p>{% endif %}
  <form method="post" action="/oauth/attempts/{{ attempt.id }}" novalidate>
    <label for="code">{{ code_length }}-digit code</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" enterkeyhint="go" required autofocus
           {% if error %}aria-invalid="true" aria-describedby="error"{% endif %}>
    {% if error %}<p id="error" class="field-error" role="alert">{{ error }}</p>{% endif %}
    <button class="button">Sign in</button>
  </form>
  <p class="muted centered">Nothing yet? Look in your junk folder.</p>
  <form method="post" action="/oauth/attempts/{{ attempt.id }}/resend">
    <button class="button text">Send a new code</button>
  </form>
  <a class="button text" href="/oauth/authorize?{{ attempt.authorization_query }}">Use a different email</a>
{% endblock %}
