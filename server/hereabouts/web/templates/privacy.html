{% extends "base.html" %}

{% block title %}Privacy{% endblock %}

{% block content %}
  <h1>Privacy</h1>
  <p class="lead">
    Hereabouts shows no ads, doesn’t sell your data and doesn’t track you across other apps or
    sites. Here is what we keep, who sees it and how to remove it.
  </p>

  <div class="callout">
    <p>
      <strong>A spot shows exactly where you were.</strong> Every member can find it on the map, and
      anyone with its link can open it without an account.
    </p>
  </div>

  <h2>What other people see</h2>
  <ul>
    <li><strong>Your spots:</strong> the photo or video, caption, exact position and time.</li>
    <li>
      <strong>Your profile:</strong> handle, name, photo and bio, who you follow and who follows you.
    </li>
    <li>
      <strong>Your comments and likes:</strong> members see your comments, and a spot’s owner is
      told that you liked it. Dislikes appear only as a number.
    </li>
  </ul>
  <p>
    A spot’s web page shows the spot with your handle and your profile photo or initials, but no
    comments. It asks search engines not to list it.
  </p>

  <h2>What we keep private</h2>
  <ul>
    <li>
      Your e-mail address and, if you use one, the identifier of your Apple or Google sign-in. For
      Apple we also keep an encrypted token, only to disconnect it when you delete your account.
    </li>
    <li>Your sign-ins, notifications, notification setting and a random identifier for each installation.</li>
    <li>The people you block, the reports you make or that are about you, and our decisions on them.</li>
    <li>Your IP address, briefly, to limit abuse. It can also appear in server logs.</li>
  </ul>
  <p>
    We use this only to run your account and keep people safe. We don’t ask for your birth date,
    contacts or photo library. Data is encrypted on its way between you and us.
  </p>

  <h2>Location, camera and microphone</h2>
  <p>
    The app reads your location only while it’s open: to pin a spot, or to show where you are on
    the map. We store a position only when you post. To load pins, the app tells our server which
    part of the map you’re looking at.
  </p>
  <p>
    The camera and microphone work only while you’re capturing. We strip hidden location and device
    details from every photo and video before anyone can see it. A spot waiting to upload stays on
    your phone until it’s posted or you discard it.
  </p>

  <h2>Other companies</h2>
  <ul>
    <li>
      <strong>Mapbox</strong> supplies the map in the app, so it receives your IP address and the
      areas you view. Its optional telemetry is switched off.
    </li>
    <li>
      <strong>Google’s Firebase Crashlytics</strong> receives crash reports with details of your
      device, without your e-mail address or position.
    </li>
    <li><strong>Apple or Google</strong> confirms who you are if you sign in with them.</li>
    <li>Our hosting and e-mail providers store and deliver data on our behalf.</li>
  </ul>
  <p>
    These web pages run no scripts and load nothing from other companies. We give data to the
    authorities when the law requires it, or to protect a child.
  </p>

  <h2>Your choices</h2>
  <ul>
    <li>
      <strong>Delete a spot.</strong> Its photo or video, comments and reactions go with it, and its
      link says “Spot removed”.
    </li>
    <li>
      <strong>Download your data</strong> in Settings, once a day. We e-mail you a link, and delete
      the file when the link expires after 3 days.
    </li>
    <li>
      <strong>Delete your account</strong> in Settings or <a href="/delete-account">on the web</a>.
      Your profile and spots disappear at once, and your data is erased within 30 days.
    </li>
  </ul>

  <h2>How long we keep things</h2>
  <p>
    We keep your data until you delete it. Sign-in codes expire after 10 minutes, sign-ins after
    180 days, and uploads that you never post are deleted after 24 hours.
  </p>
  <p>
    After an account is deleted, we keep only reports and moderation records without personal
    details, and a note that each link was removed. For a suspended account we keep a scrambled
    form of the e-mail address, so that it can’t sign up again.
  </p>

  <h2>Children</h2>
  <p>
    Hereabouts is for people aged 13 and up. If you know of a younger child with an account, tell
    us and we’ll delete it.
  </p>

  <h2>Questions</h2>
  <p>
    To ask about your data, correct it or object to its use, write to
    <a href="mailto:{{ get_contact_email() }}">{{ get_contact_email() }}</a>. You can also complain
    to your local data protection authority.
  </p>
{% endblock %}
