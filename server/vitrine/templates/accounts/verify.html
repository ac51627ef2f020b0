{% extends "message.html" %}
{% set icon = "mail" %}
{% block heading %}{% if language == "fr" %}C’est bien votre compte&nbsp;?{% else %}Is this your account?{% endif %}{% endblock %}
{% block message %}
{% if language == "fr" %}Confirmez seulement si vous utilisez le compte «&nbsp;{{ user.display_name }}&nbsp;» avec l’adresse {{ user.email }}.
{% else %}Confirm only if you use the account “{{ user.display_name }}” with the address {{ user.email }}.{% endif %}
{% endblock %}
{% block action %}
<form method="post" action="?">
  <input type="hidden" name="token" value="{{ token }}" />
  <button class="button">{{ "Confirmer mon adresse" if language == "fr" else "Confirm my address" }}</button>
</form>
{% endblock %}
