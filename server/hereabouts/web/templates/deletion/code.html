{% extends "base.html" %}
{% from "deletion/field_error.html" import render_field_error %}

{% block title %}Enter your code{% endblock %}

{% block content %}
  <h1>Enter your code</h1>
  <p class="lead">
    We sent a 6-digit code to <strong>{{ email }}</strong>. It works for
    {{ code_lifetime_minutes }} minutes.
    <a href="{{ url_for('.show_deletion_page') }}">Wrong address?</a>
  </p>

  <form method="post" action="{{ url_for('.confirm_deletion') }}">
    <input type="hidden" name="email" value="{{ email }}">
    <div class="field">
      <label for="code">Code</label>
      <input id="code" name="code" type="text" inputmode="numeric" autocomplete="one-time-code"
             required autofocus
             {% if error %}aria-invalid="true" aria-describedby="field-error"{% endif %}>
      {% if error %}
        {{ render_field_error(error, {
          "invalid_request": "Enter the 6 digits from the e-mail.",
          "code_incorrect": "That code isn’t right. Check the latest e-mail.",
          "code_expired": "That code no longer works. Send a new one.",
        }) }}
      {% endif %}
    </div>
    <p><strong>This can’t be undone.</strong> Your profile and all your spots go for good.</p>
    <button class="button button-danger">Delete my account</button>
    <button class="button button-secondary" formaction="{{ url_for('.send_deletion_code') }}"
            formnovalidate>Send a new code</button>
  </form>
{% endblock %}
