{% extends "message.html" %}
{% set icon = "search" %}
{% block heading %}{% if language == "fr" %}Page introuvable{% else %}Page not found{% endif %}{% endblock %}
{% block message %}
{% if language == "fr" %}Ce lien est peut-être incomplet. Vérifiez que vous l’avez copié en entier.
{% else %}This link may be incomplete. Check that you copied all of it.{% endif %}
{% endblock %}
