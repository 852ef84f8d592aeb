{% extends "email_base.html" %}
{% block heading %}Join {{ group_name }}{% endblock %}
{% block content %}
<p style="margin: 0 0 20px">{{ inviter_name }} invited you to the call schedule of {{ group_name }}{{ " at " ~ site if site else "" }}.</p>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0">
<tr><td bgcolor="#f2f2f7" style="padding: 14px 16px; border-radius: 12px">
<div style="font-size: 13px; color: #6b6b70">Your role</div>
<div style="font-size: 16px; font-weight: 600">{{ role_label }}</div>
<div style="font-size: 14px; line-height: 20px; color: #6b6b70">{{ role_description }}</div>
</td></tr>
<tr><td height="20"></td></tr>
<tr><td align="center" bgcolor="#171717" height="48" style="border-radius: 12px">
<a href="{{ link }}" style="display: block; font-size: 16px; line-height: 48px; font-weight: 600; color: #ffffff; text-decoration: none">View invite</a>
</td></tr>
</table>
<p style="margin: 20px 0 0; font-size: 14px; line-height: 20px; color: #6b6b70">Open it on your phone, and sign in with the Microsoft organization account for <strong style="color: #0a0a0a">{{ email }}</strong>.</p>
{% endblock %}
{% block footer %}
The link works once and expires in {{ lifetime_days }} days. If you did not expect this invite, you can ignore it.
If the button does not work, open <a href="{{ link }}" style="color: #0066d6; word-break: break-all">{{ link }}</a>
{% endblock %}
