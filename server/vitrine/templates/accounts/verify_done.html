{% extends "message.html" %}
{% set icon = "check" %}
{% block heading %}{% if language == "fr" %}Adresse confirmée{% else %}Address confirmed{% endif %}{% endblock %}
{% block message %}
{% if language == "fr" %}Merci&nbsp;! Vous pouvez retourner dans l’application.
{% else %}Thank you! You can go back to the app.{% endif %}
{% endblock %}
