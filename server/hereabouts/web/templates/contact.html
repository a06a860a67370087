{% extends "base.html" %}

{% block title %}Contact{% endblock %}

{% block content %}
  <h1>Contact</h1>
  <p class="lead">Questions, problems and safety concerns all reach us at one address.</p>
  <p><a class="button" href="mailto:{{ get_contact_email() }}">{{ get_contact_email() }}</a></p>

  <div class="callout">
    <p><strong>If someone is in danger right now,</strong> call your local emergency number first.</p>
  </div>

  <h2>Report a spot, comment or person</h2>
  <p>
    In the app, open its menu and choose Report. Without the app, e-mail us the spot’s link and say
    what’s wrong, for example that it shows you or reveals where you live.
  </p>

  <h2>Child safety</h2>
  <p>
    Put “Child safety” in the subject. Send the link or handle, never the image itself. Read our
    <a href="/terms#child-safety">child-safety standards</a>.
  </p>

  <h2>Your account and data</h2>
  <p>
    Write from the address you sign in with, and never include a sign-in code. You can
    <a href="/delete-account">delete your account</a> yourself, with or without the app.
  </p>
{% endblock %}
