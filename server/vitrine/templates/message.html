{# A page with an icon, a heading, a sentence and one action. A child sets `icon`. #}
{% extends "page.html" %}
{% set icon_paths = {
  "check": "M4.5 12.5l5 5 10-11",
  "clock": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18M12 7v5.5h4",
  "lock": "M7 10h10a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-7a2 2 0 0 1 2-2M8 10V7a4 4 0 0 1 8 0v3M12 14.5v2",
  "mail": "M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2M6 8.5l6 4.5 6-4.5",
  "phone": "M8.5 2h7A2.5 2.5 0 0 1 18 4.5v15a2.5 2.5 0 0 1-2.5 2.5h-7A2.5 2.5 0 0 1 6 19.5v-15A2.5 2.5 0 0 1 8.5 2M10.5 18.5h3",
  "search": "M10.5 3.5a7 7 0 1 0 0 14 7 7 0 0 0 0-14M15.5 15.5l5 5",
  "warning": "M12 3.5L2.5 20h19zM12 10v4.5M12 17.2v.1",
} %}
{% block title %}{{ self.heading() }} · Vitrine{% endblock %}
{% block content %}
<div class="message">
  <svg class="sticker {{ icon }}" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ icon_paths[icon] }}" /></svg>
  <h1>{% block heading %}{% endblock %}</h1>
  <p class="secondary">{% block message %}{% endblock %}</p>
</div>
{% block action %}
<a class="button" href="{{ app_scheme }}://{{ app_path | default }}">{{ "Ouvrir Vitrine" if language == "fr" else "Open Vitrine" }}</a>
{% endblock %}
{% endblock %}
