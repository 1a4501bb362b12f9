{% extends "core/templates/base.html" %}
{% block title %}Privacy notice{% endblock %}
{% block layout %}document{% endblock %}
{% block content %}
  <h1>Privacy notice</h1>
  <p class="lead">
    {{ operator_name }} runs Fernfork and is the controller of your personal data. You can browse without an account.
    We show no adverts and never sell your data.
  </p>

  <h2>What we keep, and why</h2>
  <p>To provide the service that you sign up for, we keep:</p>
  <ul>
    <li><strong>Your account:</strong> your email address, display name and when you signed in, with your home postcode and photo if you add them.</li>
    <li><strong>What you collect:</strong> your favourites, stamp cards, stamps and rewards.</li>
    <li><strong>What you add for a venue:</strong> your role on its team, its details, menus and photos, and its verification evidence.</li>
    <li><strong>A Facebook Page, if you connect one:</strong> its details, an encrypted access token and the ID that Meta gives us for you.</li>
  </ul>
  <p>Because we have a legitimate interest in keeping Fernfork honest, safe and working, we also keep:</p>
  <ul>
    <li><strong>Reports</strong> that you make about a venue.</li>
    <li><strong>Counts of attempts,</strong> such as wrong codes, against a hash of your email address, account or IP address.</li>
    <li><strong>Crash reports,</strong> with the kind of phone and an installation ID, but not your name or email address.</li>
  </ul>

  <h2>Your location and camera</h2>
  <p>
    If you allow it, the app sends your position with a search so that we can find venues nearby. Our server never
    stores or logs it. You can type a postcode or town instead. The camera reads QR codes on your phone, and we remove
    location tags from every photo that you upload.
  </p>

  <h2>Who sees it</h2>
  <ul>
    <li><strong>Venues</strong> see your display name and your card’s progress when you collect a stamp or use a reward, and totals for their stamp card. A venue’s owners also see the names of its team. No venue sees your email address.</li>
    <li><strong>Everyone</strong> can see a published venue’s profile. Only its owners and our reviewers see its evidence.</li>
    <li><strong>Our hosting and email providers</strong> handle data on our behalf.</li>
    <li><strong>Google</strong> provides the maps and crash reporting, and <strong>Meta</strong> takes part only if you connect a Page. Both may process data outside the UK.</li>
  </ul>
  <p>Our pages set no cookies. The app stores your sign-in and recent results on your phone, so that it works offline.</p>

  <h2>How long we keep it</h2>
  <ul>
    <li>Your account and what belongs to it: until you <a href="/delete-account">delete your account</a>.</li>
    <li>A sign-in on a phone: until you sign out, or 90 days after you last use it.</li>
    <li>Photos that you upload and don’t use: 30 days.</li>
    <li>Unfinished sign-ins and counts of attempts: no more than two days.</li>
  </ul>

  <h2>Your rights</h2>
  <p>
    In the app’s Profile tab you can correct your details, download your data and delete your account. You can also ask
    us to do any of these, to restrict how we use your data, or object to our use of it: email
    <a href="mailto:{{ support_email }}">{{ support_email }}</a>. If you’re unhappy with our answer, you can complain to
    the <a href="https://ico.org.uk/make-a-complaint/">Information Commissioner’s Office</a>.
  </p>
{% endblock %}
