<!doctype html>
{# Mail clients need table layout and inline styles. #}
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Doorstep</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f6f6f6">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0"
      style="width: 100%; max-width: 480px; table-layout: fixed; overflow-wrap: break-word;
        font: 16px/24px 'Noto Sans', Helvetica, Arial, sans-serif; color: #111111">
      <tr>
        <td style="padding: 24px 28px; border-radius: 20px 20px 0 0; background: #000000;
          color: #62c268; font-size: 24px; font-weight: 700">Doorstep</td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 0 0 20px 20px; background: #ffffff">
          <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 28px">
            Hello {{ display_name }},
          </h1>
          <p style="margin: 0 0 24px">{% block introduction %}{% endblock %}</p>
          <a href="{{ url }}" style="display: block; padding: 16px; border-radius: 28px;
            background: #62c268; color: #06210a; font-weight: 700; text-align: center;
            text-decoration: none">{% block action %}{% endblock %}</a>
          <p style="margin: 24px 0 0; color: #5c5c5c; font-size: 14px; line-height: 20px">
            {% block footnote %}{% endblock %}
          </p>
          <p style="margin: 16px 0 0; padding-top: 16px; border-top: 1px solid #dcdcdc; color: #5c5c5c; font-size: 12px; line-height: 18px">
            Button not working? Open this address on your phone:<br />
            <a href="{{ url }}" style="color: #1d6f28; word-break: break-all">{{ url }}</a>
          </p>
        </td>
      </tr>
    </table>
  </body>
</html>
