<!doctype html>
{# Mail clients support little CSS, so the layout uses tables and inline styles, and no images. #}
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{% include "accounts/magic_link_subject.txt" %}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #14110f !important; }
        .card { background: #211d1a !important; }
        .heading { color: #f6f0e9 !important; }
        .text { color: #c6bbaf !important; border-color: #38322c !important; }
        .link { color: #ffa07c !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background: #f5f0ea">
    <div style="display: none">Your link works once and expires in {{ lifetime_minutes }} minutes.</div>
    <table class="page" role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #f5f0ea">
      <tr>
        <td align="center" style="padding: 32px 16px; font-family: -apple-system, Inter, Roboto, 'Segoe UI', Helvetica, Arial, sans-serif">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; table-layout: fixed">
            <tr>
              <td class="card" style="padding: 32px 24px; border-radius: 28px; background: #ffffff">
                <table role="presentation" cellpadding="0" cellspacing="0">
                  <tr>
                    <td aria-hidden="true" align="center" width="36" height="36" style="border-radius: 11px; background: #ff7f50; color: #2a1006; font-size: 19px; line-height: 36px">&#9733;</td>
                    <td class="heading" style="padding-left: 10px; color: #211a15; font-size: 20px; font-weight: 800; letter-spacing: -0.6px">Pinfolio</td>
                  </tr>
                </table>
                <h1 class="heading" style="margin: 32px 0 8px; color: #211a15; font-size: 24px; font-weight: 800; letter-spacing: -0.6px; line-height: 30px">
                  {% if is_password_reset %}Reset your password{% else %}Your map is one tap away{% endif %}
                </h1>
                <p class="text" style="margin: 0 0 24px; color: #5f5449; font-size: 16px; line-height: 24px">
                  Open this e-mail on your phone and tap the button. It works once and expires in {{ lifetime_minutes }}&nbsp;minutes.
                </p>
                <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
                  <tr>
                    <td align="center" height="52" style="border-radius: 16px; background: #ff7f50">
                      <a href="{{ link_url }}" style="display: block; padding: 16px; color: #2a1006; font-size: 16px; font-weight: 600; line-height: 20px; text-decoration: none">{% if is_password_reset %}Choose a new password{% else %}Sign in to Pinfolio{% endif %}</a>
                    </td>
                  </tr>
                </table>
                <p class="text" style="margin: 24px 0; color: #5f5449; font-size: 13px; line-height: 18px">
                  Button not working? Paste this link into your phone's browser:<br />
                  <a class="link" href="{{ link_url }}" style="color: #b53c10; word-break: break-all">{{ link_url }}</a>
                </p>
                <p class="text" style="margin: 0; padding-top: 24px; border-top: 1px solid #eae2d8; color: #5f5449; font-size: 13px; line-height: 18px">
                  Anyone who has this link can sign in as you, so don't forward it. If you didn't ask for this e-mail, you can ignore it. Nothing has changed.
                </p>
              </td>
            </tr>
            <tr>
              <td class="text" align="center" style="padding-top: 24px; color: #5f5449; font-size: 13px; line-height: 18px">Every place you love, on one map.</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
