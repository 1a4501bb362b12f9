{% extends "core/templates/base.html" %}
{% set address = [venue.address_line, venue.postcode] | select | join(", ") %}
{% block title %}{{ venue.name }}{% endblock %}
{% block head %}
  <meta property="og:site_name" content="Fernfork">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ venue.name }}">
  <meta property="og:description" content="{{ (venue.description or address) | truncate(200) }}">
  <meta property="og:url" content="{{ share_url }}">
  {% if summary.cover_photo %}
    <meta property="og:image" content="{{ base_url }}{{ summary.cover_photo.url }}">
    <meta name="twitter:card" content="summary_large_image">
  {% endif %}
{% endblock %}
{% block styles %}
  .description { white-space: pre-line; }
{% endblock %}
{% block content %}
  {% if summary.cover_photo %}
    <img class="photo" src="{{ summary.cover_photo.card_url }}" alt="">
  {% endif %}
  <h1>{{ venue.name }}</h1>
  <p class="muted centered">{{ type_label }} · {{ address }}</p>
  {% if summary.rating is not none %}
    <p class="centered"><span class="pill">Verified · {{ "%.1f" | format(summary.rating) }} out of 5 for sustainability</span></p>
  {% endif %}
  <a class="button" href="{{ app_url }}">Open in the app</a>
  {% if venue.description %}
    <h2>About</h2>
    <p class="description">{{ venue.description }}</p>
  {% endif %}
{% endblock %}
