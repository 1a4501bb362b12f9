{% extends "core/templates/base.html" %}
{% block title %}Terms of use{% endblock %}
{% block layout %}document{% endblock %}
{% block content %}
  <h1>Terms of use</h1>
  <p class="lead">These terms are between you and {{ operator_name }}, which runs Fernfork. The app is free to use.</p>

  <h2>Your account</h2>
  <p>
    You must be at least 13 to have an account, and at least 18 to manage a venue. Anyone who can read your email can
    sign in as you, so keep it secure and never share a sign-in code.
  </p>

  <h2>Ratings and venue details</h2>
  <p>
    A rating is our reviewer’s assessment of evidence that the venue sent us. It is not a site visit or a food hygiene
    rating. Features, menus, prices, opening hours and dish tags are stated by the venue and can change.
  </p>
  <p><strong>If you have an allergy or intolerance, always speak to staff before you order.</strong></p>

  <h2>Stamps and rewards</h2>
  <p>
    Each venue sets and provides its own reward. Stamps are for your own visits, at most one per venue every four hours.
    They have no cash value and can’t be transferred. A reward may be lost if its venue closes or leaves Fernfork.
  </p>

  <h2>If you manage a venue</h2>
  <ul>
    <li>List only a venue that you are authorised to represent.</li>
    <li>Keep its details, allergens and sustainability claims accurate, and send only genuine evidence.</li>
    <li>Honour the rewards that diners have earned.</li>
    <li>You keep the rights to your words and photos. You confirm that you may share them, and allow us to store, resize and show them for as long as the venue is on Fernfork.</li>
  </ul>

  <h2>Fair use</h2>
  <p>
    Don’t post anything unlawful, misleading or offensive, collect stamps without visiting, or interfere with the
    service. You can report a venue from its page in the app. We may hide a venue, withdraw its verification or close an
    account that breaks these terms, and we’ll say why.
  </p>

  <h2>Our responsibility</h2>
  <p>
    We take reasonable care over Fernfork, but can’t promise that it will always be available. We aren’t responsible for
    the food or service that a venue provides. Nothing here limits your statutory rights, or any liability that the law
    doesn’t allow us to limit.
  </p>

  <h2>Leaving, changes and disputes</h2>
  <p>
    You can <a href="/delete-account">delete your account</a> at any time. We’ll email you before an important change to
    these terms. The law of England and Wales applies; if you live in Scotland or Northern Ireland, you can also use your
    local courts. For questions or complaints, email <a href="mailto:{{ support_email }}">{{ support_email }}</a>.
  </p>
{% endblock %}
