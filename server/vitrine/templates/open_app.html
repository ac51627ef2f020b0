{% extends "page.html" %}
{% block content %}
{% if language == "fr" %}
<h1>La suite est dans l’application</h1>
<p class="secondary">Ouvrez ce lien sur le téléphone où Vitrine est installée.</p>
{% else %}
<h1>Continue in the app</h1>
<p class="secondary">Open this link on the phone where Vitrine is installed.</p>
{% endif %}
<a class="button" href="{{ app_scheme }}://{{ app_path }}">{{ "Ouvrir Vitrine" if language == "fr" else "Open Vitrine" }}</a>
{% endblock %}
