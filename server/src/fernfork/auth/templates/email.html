{% extends "auth/templates/form.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
  <h1>Sign in or join</h1>
  <p class="lead">We’ll email you a code. There’s no password to remember.</p>
  <form method="post" novalidate>
    <label for="email">Email address</label>
    <input id="email" name="email" type="email" value="{{ email }}" placeholder="name@example.com" required autofocus
           autocomplete="email" autocapitalize="none" spellcheck="false" enterkeyhint="send"
           {% if error %}aria-invalid="true" aria-describedby="error"{% endif %}>
    {% if error %}<p id="error" class="field-error" role="alert">{{ error }}</p>{% endif %}
    <button class="button">Send code</button>
  </form>
  <p class="muted centered">
    By continuing you agree to our <a href="/terms">terms of use</a>. Our <a href="/privacy">privacy notice</a> says how
    we look after your data.
  </p>
{% endblock %}
