{% extends "base.html" %}
{% from "icons.html" import render_icon %}

{% if error.code == "spot_removed" %}
  {% set icon, heading = "map-marker-off-outline", "Spot removed" %}
  {% set explanation = "This spot is no longer on the map." %}
{% elif error.code == "export_expired" %}
  {% set icon, heading = "clock-outline", "This link has expired" %}
  {% set explanation = "To get a new one, choose Download my data in the app’s Settings." %}
{% elif error.status in (404, 410) %}
  {% set icon = "map-search-outline" %}
  {% set heading = "Spot not found" if error.code == "spot_not_found" else "Page not found" %}
  {% set explanation = "Check that you have the whole link, or ask for it again." %}
{% elif error.status == 429 %}
  {% set icon, heading = "clock-outline", "Too many tries" %}
  {% set explanation = "Wait a little while, then try again." %}
{% else %}
  {% set icon, heading = "alert-circle-outline", "Something went wrong" %}
  {% set explanation = "We couldn’t load this page. Try again in a moment." %}
{% endif %}

{% block title %}{{ heading }}{% endblock %}
{% block layout %}notice{% endblock %}

{% block content %}
  <span class="icon-tile">{{ render_icon(icon) }}</span>
  <h1>{{ heading }}</h1>
  <p class="muted">{{ explanation }}</p>
  {% if error.status >= 500 %}
    <a class="button" href="">Try again</a>
  {% else %}
    <a class="button" href="/">About Hereabouts</a>
  {% endif %}
{% endblock %}
