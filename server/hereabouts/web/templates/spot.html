{% extends "base.html" %}
{% from "icons.html" import render_icon %}

{% set media = spot.media %}
{% set is_video = spot.media_type == "video" %}

{% block title %}{{ text.title }}{% endblock %}
{% block layout %}spot{% endblock %}

{% block head %}
  {% set description = spot.caption or "Pinned right where it happened." %}
  <link rel="stylesheet" href="{{ url_for('web.get_static_file', file_name='spot.css') }}">
  <meta name="description" content="{{ description }}">
  <meta property="og:site_name" content="Hereabouts">
  <meta property="og:type" content="{{ 'video.other' if is_video else 'article' }}">
  <meta property="og:url" content="{{ share_url }}">
  <meta property="og:title" content="{{ text.title }}">
  <meta property="og:description" content="{{ description }}">
  {# Chat apps skip large images, so this is the thumbnail for photos too. #}
  <meta property="og:image" content="{{ media.thumb_url }}">
  <meta property="og:image:type" content="image/jpeg">
  <meta property="og:image:alt" content="{{ text.title }}">
  {% if is_video %}
    <meta property="og:video" content="{{ media.media_url }}">
    <meta property="og:video:type" content="video/mp4">
    <meta property="og:video:width" content="{{ media.width }}">
    <meta property="og:video:height" content="{{ media.height }}">
  {% endif %}
  <meta name="twitter:card" content="summary_large_image">
{% endblock %}

{% block header_action %}
  <a class="button button-pill" href="hereabouts://s/{{ spot.id }}">Open in app</a>
{% endblock %}

{% block content %}
  <h1 class="visually-hidden">{{ text.title }}</h1>

  <div class="media">
    <img class="media-backdrop" src="{{ media.thumb_url }}" alt="">
    {% if is_video %}
      <video src="{{ media.media_url }}" poster="{{ media.thumb_url }}" width="{{ media.width }}"
        height="{{ media.height }}" aria-label="{{ text.title }}" controls autoplay muted loop
        playsinline></video>
    {% else %}
      <a href="{{ media.media_url }}">
        <img src="{{ media.media_url }}" width="{{ media.width }}" height="{{ media.height }}"
          alt="{{ text.title }}" fetchpriority="high">
      </a>
    {% endif %}
  </div>

  <div class="details">
    <div class="author">
      {% if spot.author.photo_url %}
        <img class="avatar" src="{{ spot.author.photo_url }}" alt="">
      {% else %}
        <span class="avatar" aria-hidden="true">{{ text.author_initials }}</span>
      {% endif %}
      <div>
        <p class="strong">@{{ spot.author.handle }}</p>
        <p class="caption"><time datetime="{{ spot.created_at.isoformat(timespec='seconds') }}">{{ text.created_at }}</time></p>
        {% if text.captured_at %}<p class="caption">Taken {{ text.captured_at }}</p>{% endif %}
      </div>
    </div>

    {% if spot.caption %}<p class="spot-caption" dir="auto">{{ spot.caption }}</p>{% endif %}

    <figure class="place">
      <div class="snapshot">
        <picture>
          <source srcset="{{ url_for('web.get_map_snapshot', spot_id=spot.id, theme='dark') }}"
            media="(prefers-color-scheme: dark)">
          <img src="{{ url_for('web.get_map_snapshot', spot_id=spot.id, theme='light') }}"
            alt="Map of the area around this spot">
        </picture>
        {{ render_icon("map-marker", "pin pin-" ~ spot.media_type) }}
      </div>
      <figcaption>
        {% if spot.place_label %}<p class="strong">{{ spot.place_label }}</p>{% endif %}
        <p class="{{ 'caption' if spot.place_label else 'strong' }}">{{ text.coordinate }}</p>
      </figcaption>
    </figure>
  </div>
{% endblock %}

{% block credits %}<p>Map: Natural Earth · GeoNames (CC&nbsp;BY&nbsp;4.0) · ©&nbsp;OpenStreetMap contributors</p>{% endblock %}
