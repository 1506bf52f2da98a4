{% extends "accounts/mail/base.html" %}

{% block introduction %}
{{ organisation_name }} has invited you to Doorstep, the app for your jobs, visits and messages.
Install Doorstep on your phone, then open this e-mail there and tap the button.
{% endblock %}

{% block action %}Accept invitation{% endblock %}

{% block footnote %}
The link works once and lasts 7 days. If you weren’t expecting it, you can ignore this e-mail.
{% endblock %}
