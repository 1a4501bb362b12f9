{% extends "base.html" %}
{% block content %}
<p>Revoking access invalidates every token issued so far. Revocations since the start: {{ revocation_count }}.</p>
<form method="post" action="/control/revoke"><button>Revoke access</button></form>
{% endblock %}
