{% extends "base.html" %}
{% from "icons.html" import render_icon %}

{% set heading = "Account deleted" if is_deleted else "No account to delete" %}

{% block title %}{{ heading }}{% endblock %}
{% block layout %}notice{% endblock %}

{% block content %}
  <span class="icon-tile">{{ render_icon("check" if is_deleted else "map-search-outline") }}</span>
  <h1>{{ heading }}</h1>
  {% if is_deleted %}
    <p class="muted">Your profile and spots are gone, and your data will be erased within 30 days.</p>
    <a class="button" href="/">About Hereabouts</a>
  {% else %}
    <p class="muted">Hereabouts has no account for {{ email }}.</p>
    <a class="button" href="{{ url_for('.show_deletion_page') }}">Try another address</a>
  {% endif %}
{% endblock %}
