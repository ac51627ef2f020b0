{% extends "page.html" %}
{% block content %}
{% block outcome %}{% endblock %}
<a class="button" href="{{ app_scheme }}://">{{ "Ouvrir Vitrine" if language == "fr" else "Open Vitrine" }}</a>
{% endblock %}
