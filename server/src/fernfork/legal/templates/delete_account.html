{% extends "core/templates/base.html" %}
{% block title %}Delete your account{% endblock %}
{% block layout %}document{% endblock %}
{% block content %}
  <h1>Delete your account</h1>
  <p class="lead">You can delete your Fernfork account at any time. It can’t be undone.</p>

  <h2>In the app</h2>
  <ol>
    <li>Sign in and open <strong>Profile</strong>.</li>
    <li>To keep a copy, tap <strong>Download my data</strong>.</li>
    <li>Tap <strong>Delete account</strong> and confirm. It takes effect at once.</li>
  </ol>
  <p>If you’re the only owner of a venue, first invite another owner or delete the venue.</p>

  <h2>Without the app</h2>
  <p>
    Email <a href="mailto:{{ support_email }}">{{ support_email }}</a> from the address that you sign in with.
    {{ operator_name }} will reply to confirm that it’s you, and delete your account within one month.
  </p>
  <a class="button" href="mailto:{{ support_email }}?subject=Delete%20my%20Fernfork%20account">Request deletion by email</a>

  <h2>What is deleted</h2>
  <ul>
    <li>Your email address, display name, home postcode and photo.</li>
    <li>Your favourites, stamp cards and any rewards that you haven’t used.</li>
    <li>Your venue roles, invitations and Facebook Page connections.</li>
    <li>Photos that you uploaded and didn’t use.</li>
  </ul>

  <h2>What stays</h2>
  <p>
    Venue details, photos and evidence belong to their venue, and stay with it. Reports, review decisions and articles
    also stay. None of them is linked to you any longer.
  </p>
{% endblock %}
