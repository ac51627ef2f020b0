{% extends "message.html" %}
{% set icon = "check" %}
{% block heading %}{% if language == "fr" %}Mot de passe modifié{% else %}Password changed{% endif %}{% endblock %}
{% block message %}
{% if language == "fr" %}Tous vos appareils ont été déconnectés. Connectez-vous avec votre nouveau mot de passe.
{% else %}All your devices were signed out. Sign in with your new password.{% endif %}
{% endblock %}
