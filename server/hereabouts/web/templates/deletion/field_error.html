{% macro render_field_error(error, messages) -%}
  <p class="field-error" id="field-error" role="alert">
    {% if error.code == "rate_limited" %}
      {% set minutes = (error.retry_after_sec / 60) | round(method="ceil") | int %}
      Too many tries. Try again in {{ minutes }} {{ "minute" if minutes == 1 else "minutes" }}.
    {% else %}
      {{ messages.get(error.code, "Something went wrong on our side. Try again in a moment.") }}
    {% endif %}
  </p>
{%- endmacro %}
