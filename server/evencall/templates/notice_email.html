{% extends "email_base.html" %}
{% block heading %}{{ message.body }}{% endblock %}
{% block content %}
{% if has_access %}
<p style="margin: 0">Open <strong>{{ message.title }}</strong> in Evencall on your phone for the details.</p>
{% else %}
<p style="margin: 0">You can no longer open <strong>{{ message.title }}</strong> in Evencall. If this is a mistake, ask its Owner.</p>
{% endif %}
{% endblock %}
{% block footer %}To stop these e-mails, go to More, then Settings.{% endblock %}
