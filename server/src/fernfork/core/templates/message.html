{# A heading and one paragraph, with an optional technical detail and an optional button (action_label, action_url). #}
{% extends "core/templates/base.html" %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
  <h1>{{ heading }}</h1>
  <p class="lead">{{ message }}</p>
  {% if detail is defined %}
    <p class="muted centered">{{ detail }}</p>
  {% endif %}
  {% if action_url is defined %}
    <a class="button" href="{{ action_url }}">{{ action_label }}</a>
  {% endif %}
{% endblock %}
