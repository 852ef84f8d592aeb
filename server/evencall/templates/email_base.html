{# Outlook ignores style sheets, SVG and flexbox, so the layout is tables with inline styles. #}
{% set font = "font-family: Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif" %}
<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ self.heading() }}</title>
</head>
<body style="margin: 0; background: #f2f2f7">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#f2f2f7">
<tr><td align="center" style="padding: 32px 16px">
<table role="presentation" width="480" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 480px; {{ font }}; font-size: 16px; line-height: 23px; color: #0a0a0a; word-break: break-word">
<tr><td style="padding: 0 4px 16px; font-size: 20px; font-weight: 700; color: #0066d6">Evencall</td></tr>
<tr><td bgcolor="#ffffff" style="padding: 28px 24px; border-radius: 12px">
<h1 style="margin: 0 0 8px; font-size: 24px; line-height: 30px">{% block heading %}{% endblock %}</h1>
{% block content %}{% endblock %}
</td></tr>
<tr><td style="padding: 16px 4px 0; font-size: 13px; line-height: 19px; color: #6b6b70">
{% block footer %}{% endblock %}
</td></tr>
</table>
</td></tr>
</table>
</body>
</html>
