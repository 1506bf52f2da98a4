{% extends "accounts/mail/base.html" %}

{% block introduction %}
To sign in, open this e-mail on the phone that has Doorstep and tap the button. Once you’re in, you
can choose a new password.
{% endblock %}

{% block action %}Sign in to Doorstep{% endblock %}

{% block footnote %}
The link works once and lasts 15 minutes. If you didn’t ask for it, you can ignore this e-mail.
{% endblock %}
