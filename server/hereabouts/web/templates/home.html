{% extends "base.html" %}
{% from "icons.html" import render_icon %}

{% block title %}Photos and videos on a live map{% endblock %}
{% block layout %}home{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{{ url_for('web.get_static_file', file_name='home.css') }}">
{% endblock %}

{% block content %}
  <picture class="illustration">
    <source srcset="{{ url_for('web.get_static_file', file_name='home-dark.webp') }}"
      media="(prefers-color-scheme: dark)">
    <img src="{{ url_for('web.get_static_file', file_name='home-light.webp') }}"
      alt="A map of western Europe with four photos pinned where they were taken">
  </picture>

  <div class="introduction">
    <h1>Real photos and videos, pinned right where they happened.</h1>
    <ul class="features">
      {% for icon, heading, explanation in [
        ("camera-outline", "Taken on the spot", "A photo or a 15-second video."),
        ("earth", "One live world map", "From your street to the whole globe."),
        ("clock-outline", "Newest first, always", "Free. No ads. No ranking."),
      ] %}
        <li>
          <span class="icon-tile">{{ render_icon(icon) }}</span>
          <div>
            <p class="strong">{{ heading }}</p>
            <p class="muted">{{ explanation }}</p>
          </div>
        </li>
      {% endfor %}
    </ul>
    <a class="button" href="hereabouts://">Open the app</a>
    <p class="caption">For iPhone and Android. Ages 13 and up.</p>
  </div>
{% endblock %}
