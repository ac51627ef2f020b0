{% extends "message.html" %}
{% set icon = "clock" %}
{% block heading %}{% if language == "fr" %}Ce lien n’est plus valable{% else %}This link is no longer valid{% endif %}{% endblock %}
{% block message %}
{% if language == "fr" %}Il a expiré ou a déjà servi. Demandez-en un nouveau depuis l’application.
{% else %}It has expired or was already used. Ask for a new one in the app.{% endif %}
{% endblock %}
