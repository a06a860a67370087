{% extends "base.html" %}

{% block title %}Terms{% endblock %}

{% block content %}
  <h1>Terms</h1>
  <p class="lead">
    By using Hereabouts you agree to these terms, the <a href="#rules">community rules</a> and our
    <a href="#child-safety">child-safety standards</a>.
  </p>

  <div class="callout">
    <p>
      <strong>Every spot is public.</strong> Anyone can see your photo or video, your handle, and
      exactly where and when you took it. Don’t post from your home or school, or anyone else’s.
    </p>
  </div>

  <h2>Your account</h2>
  <p>
    You must be 13 or older. If the law where you live sets a higher age or asks for a parent’s
    permission, that applies too. You’re responsible for what happens on your account, so never
    share a sign-in code.
  </p>

  <h2>What you post</h2>
  <p>
    Your photos, videos and words stay yours. You allow us to store, resize and show them, in the
    app and on each spot’s web page, only to run Hereabouts. That permission ends when you delete
    them. We can’t take back copies that other people have saved.
  </p>

  <h2 id="rules">Community rules</h2>
  <p>We don’t tolerate objectionable content or abusive behaviour. Never:</p>
  <ul>
    <li>reveal where someone lives, or follow or track anyone</li>
    <li>bully, harass or threaten people, or attack them for who they are</li>
    <li>share nudity, sexual content or graphic violence</li>
    <li>encourage self-harm, dangerous acts or anything illegal</li>
    <li>film people where they expect privacy, or share their personal details</li>
    <li>pretend to be someone else, or fake your location</li>
    <li>post spam, scams or work that you have no right to share</li>
    <li>collect other people’s spots or profiles automatically</li>
  </ul>

  <h2 id="child-safety">Child-safety standards</h2>
  <p>
    Hereabouts prohibits child sexual abuse and exploitation in every form. That includes sexual or
    sexualised images of anyone under 18, grooming, sextortion, trafficking, and trying to find or
    meet a child through their spots.
  </p>
  <p>
    When we learn of it, we remove the content, suspend the account, and report it to the
    responsible authorities as the law requires. We close accounts that belong to children under 13.
  </p>
  <p>
    Report it in the app, or write to our child-safety contact at
    <a href="mailto:{{ get_contact_email() }}">{{ get_contact_email() }}</a>. Send the link, never
    the image itself. If a child is in danger right now, call your local emergency number first.
  </p>

  <h2>Reporting and blocking</h2>
  <p>
    You can report any spot, comment or profile from its menu. A spot or comment that you report
    disappears for you at once, a person reviews it, and you can see the outcome in Settings. We
    don’t tell anyone who reported them.
  </p>
  <p>
    When you block someone, you disappear from each other’s app and neither of you can follow,
    react or comment. Links to your spots stay public.
  </p>

  <h2>If you break the rules</h2>
  <p>
    We may remove your content or suspend your account. If you think we got it wrong,
    <a href="/contact">contact us</a> and we’ll look again.
  </p>

  <h2>The service</h2>
  <p>
    Hereabouts is free and provided as it is. It may change, be unavailable or close, and maps and
    place names can be wrong, so don’t rely on it for navigation or in an emergency. As far as the
    law allows, we aren’t liable for what other people post or for losses from using it. Your
    rights as a consumer aren’t affected.
  </p>
  <p>
    You can <a href="/delete-account">delete your account</a> at any time. When these terms change,
    the new version appears on this page.
  </p>
{% endblock %}
