{% extends "message.html" %}
{% set icon = "phone" %}
{% block heading %}{% if language == "fr" %}La suite est dans l’application{% else %}Continue in the app{% endif %}{% endblock %}
{% block message %}
{% if language == "fr" %}Ouvrez ce lien sur le téléphone où Vitrine est installée.
{% else %}Open this link on the phone where Vitrine is installed.{% endif %}
{% endblock %}
