{% extends "core/templates/base.html" %}
{% set csp_nonce = "" %}
{% block title %}Development inbox{% endblock %}
{% block layout %}document{% endblock %}
{% block styles %}
  details { border-top: 1px solid var(--border); }
  summary { padding: 12px 0; cursor: pointer; }
  iframe { width: 100%; height: 28rem; border: 0; }
{% endblock %}
{% block content %}
  <h1>Development inbox</h1>
  <p class="lead">Mail that the worker has sent, newest first. <a href="/">Refresh</a></p>
  {% for message in messages %}
    <details {{ "open" if loop.first }}>
      <summary>
        <strong>{{ message.subject }}</strong>
        <span class="muted">{{ message.recipient }} · {{ message.received_at.astimezone().strftime("%H:%M:%S") }}</span>
      </summary>
      <iframe sandbox loading="lazy" title="{{ message.subject }}" srcdoc="{{ message.html }}"></iframe>
    </details>
  {% else %}
    <p class="notice">No mail yet. Sign in from the app, then refresh.</p>
  {% endfor %}
{% endblock %}
{% block footer %}{% endblock %}
