{% from "icons.html" import render_icon -%}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta name="color-scheme" content="light dark">
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)">
    <meta name="theme-color" content="#101114" media="(prefers-color-scheme: dark)">
    <title>{% block title %}{% endblock %} · Hereabouts</title>
    <link rel="icon" href="{{ url_for('web.get_static_file', file_name='favicon.svg') }}">
    {% for file_name in ["theme.css", "site.css", "controls.css"] %}
      <link rel="stylesheet" href="{{ url_for('web.get_static_file', file_name=file_name) }}">
    {% endfor %}
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="site-header">
      <a class="brand" href="/">{{ render_icon("map-marker") }}Hereabouts</a>
      {% block header_action %}{% endblock %}
    </header>
    <main class="{% block layout %}document{% endblock %}">
      {% block content %}{% endblock %}
    </main>
    <footer class="site-footer">
      <nav aria-label="About Hereabouts">
        <a href="/terms">Terms</a>
        <a href="/privacy">Privacy</a>
        <a href="/contact">Contact</a>
        <a href="/delete-account">Delete account</a>
      </nav>
      {% block credits %}{% endblock %}
    </footer>
  </body>
</html>
