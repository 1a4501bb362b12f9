{% extends "base.html" %}
{% block content %}
<form method="post">
  <fieldset>
    <legend>Pages that Fernfork may read</legend>
    {% for page in pages %}
    <label><input type="checkbox" name="page_ids" value="{{ page.id }}" checked /> {{ page.name }}</label>
    {% endfor %}
  </fieldset>
  <button name="is_granted" value="true">Continue</button>
  <button name="is_granted" value="false">Cancel</button>
</form>
{% endblock %}
