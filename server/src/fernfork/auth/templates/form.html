{% extends "core/templates/base.html" %}
{% block head %}
  <meta name="robots" content="noindex">
  <script nonce="{{ csp_nonce }}">
    // A double tap would use the code on a request whose redirect the browser then discards.
    const DOUBLE_SUBMIT_WINDOW_MS = 5000;
    let lastSubmitTime = -Infinity;
    addEventListener('submit', (event) => {
      if (event.timeStamp - lastSubmitTime < DOUBLE_SUBMIT_WINDOW_MS) event.preventDefault();
      else lastSubmitTime = event.timeStamp;
    });
    addEventListener('pageshow', () => (lastSubmitTime = -Infinity));
  </script>
{% endblock %}
