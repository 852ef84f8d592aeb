{# Outlook ignores style sheets, SVG and flexbox, so the layout is tables with inline styles. #}
{% set font = "font-family: Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif" %}
<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Join {{ group_name }} on Evencall</title>
</head>
<body style="margin: 0; background: #f2f2f7">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#f2f2f7">
<tr><td align="center" style="padding: 32px 16px">
<table role="presentation" width="480" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 480px; {{ font }}; font-size: 16px; line-height: 23px; color: #0a0a0a; word-break: break-word">
<tr><td style="padding: 0 4px 16px; font-size: 20px; font-weight: 700; color: #0066d6">Evencall</td></tr>
<tr><td bgcolor="#ffffff" style="padding: 28px 24px; border-radius: 12px">
<h1 style="margin: 0 0 8px; font-size: 24px; line-height: 30px">Join {{ group_name }}</h1>
<p style="margin: 0 0 20px">{{ inviter_name }} invited you to the call schedule of {{ group_name }}{{ " at " ~ site if site else "" }}.</p>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="{{ font }}">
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
</td></tr>
<tr><td style="padding: 16px 4px 0; font-size: 13px; line-height: 19px; color: #6b6b70">
The link works once and expires in {{ lifetime_days }} days. If you did not expect this invite, you can ignore it.
If the button does not work, open <a href="{{ link }}" style="color: #0066d6; word-break: break-all">{{ link }}</a>
</td></tr>
</table>
</td></tr>
</table>
</body>
</html>
