{% extends "message.html" %}
{% set icon = "warning" %}
{% block heading %}{% if language == "fr" %}Vitrine ne répond pas{% else %}Vitrine isn’t responding{% endif %}{% endblock %}
{% block message %}
{% if language == "fr" %}Un problème est survenu de notre côté. Réessayez dans un instant.
{% else %}Something went wrong on our side. Try again in a moment.{% endif %}
{% endblock %}
{% block action %}
<a class="button" href="">{{ "Réessayer" if language == "fr" else "Try again" }}</a>
{% endblock %}
