{% extends "base.html" %}
{% from "deletion/field_error.html" import render_field_error %}

{% block title %}Delete your account{% endblock %}

{% block content %}
  <h1>Delete your account</h1>
  <p class="lead">We’ll e-mail you a code to check that it’s you. You don’t need the app.</p>

  <form method="post" action="{{ url_for('.send_deletion_code') }}">
    <div class="field">
      <label for="email">E-mail address</label>
      <input id="email" name="email" type="text" inputmode="email" value="{{ email }}" required
             autocomplete="email" autocapitalize="none" spellcheck="false"
             placeholder="you@example.com"
             {% if error %}aria-invalid="true" aria-describedby="field-error" autofocus{% endif %}>
      {% if error %}
        {{ render_field_error(error, {
          "invalid_request": "Enter an e-mail address, like you@example.com.",
          "email_refused": "We can’t send to this address. Check it for typos.",
        }) }}
      {% endif %}
      <p class="caption">
        If you signed in with Apple and hid your address, use the one that Apple made for
        Hereabouts.
      </p>
    </div>
    <button class="button">Send code</button>
  </form>

  <h2>What happens</h2>
  <ul>
    <li>Your profile, spots and comments disappear at once, and you’re signed out everywhere.</li>
    <li>Your photos, videos, reactions and follows are erased within 30 days.</li>
    <li>Links to your spots say “Spot removed”, and anyone can take your handle.</li>
    <li>
      We keep only safety records, without your personal details. Read our
      <a href="/privacy">privacy policy</a>.
    </li>
  </ul>
  <p class="muted">To keep a copy, choose Download my data in the app’s Settings first.</p>
{% endblock %}
