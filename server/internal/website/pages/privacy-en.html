{{define "title"}}{{translate "site.privacy"}}{{end}}

{{define "content"}}
<article class="container document stack-large">
  <header class="stack">
    <h1>{{template "title" .}}</h1>
    <p class="muted">{{.Settings.OperatorName}} runs Zanat and is responsible for your data. Write to {{template "contactLink" .}} with any
      question about it.</p>
    <p class="notice tone-accent">
      {{renderIcon "shield-checkmark"}}
      We don’t sell your data or show ads, and we never show your phone number or location to another user.
    </p>
  </header>
  <section class="stack">
    <h2>What we store, and for how long</h2>
    <dl class="card">
      <div>
        <dt>Account</dt>
        <dd>Your phone number, roles, language and notification settings, so that you can sign in. Kept until you delete
          the account. A sign-in lasts 90 days.</dd>
      </div>
      <div>
        <dt>CV</dt>
        <dd>What you enter: name, birth year, city, photo, experience, skills, languages and the work you want. Each
          application keeps a copy of the CV and your note. Kept until you delete the account.</dd>
      </div>
      <div>
        <dt>Interviews</dt>
        <dd>The time and location of an invitation, and the answer to it. The location is erased when the employer
          deletes the account; the rest stays in the record of the application.</dd>
      </div>
      <div>
        <dt>Company and jobs</dt>
        <dd>Their text, map points, photos and videos. Kept until you delete the account. We remove the location and
          other metadata from every file, and delete a file that nothing uses once it is 7 days old.</dd>
      </div>
      <div>
        <dt>Activity</dt>
        <dd>The jobs you open, save and apply to, your alerts and the people you block. Kept until you delete the
          account. The last 60 days of activity set the order of your feed.</dd>
      </div>
      <div>
        <dt>Location</dt>
        <dd>If you allow it, the app sends your location, rounded to about 100 m, to work out distances. We store it
          only as the centre of a “near me” alert or as the map point of a job you post.</dd>
      </div>
      <div>
        <dt>Messages</dt>
        <dd>Their text and when they were sent and read. They stay in the other person’s inbox, also after you
          delete the account.</dd>
      </div>
      <div>
        <dt>Notifications</dt>
        <dd>A random identifier of your installation, until you sign out, and the notifications that your phone has
          not fetched yet, for up to 3 days.</dd>
      </div>
      <div>
        <dt>Reports</dt>
        <dd>Who reported what and why, with a copy of the reported text. For one year after a moderator resolves the
          report. The record of the decision is kept.</dd>
      </div>
      <div>
        <dt>Sign-in codes</dt>
        <dd>The number, the time and a keyed hash of the code and of the IP address, to stop abuse. For about a
          day.</dd>
      </div>
      <div>
        <dt>Crash reports</dt>
        <dd>If the app crashes, it may send Sentry the error, the phone’s model and system, and your account’s
          identifier. They hold no name, number or message.</dd>
      </div>
    </dl>
  </section>
  <section class="stack">
    <h2>Why we may use it</h2>
    <p>We use your account, CV, jobs, activity and messages to give you the service that you asked for. We use your
      location with your consent, which you can withdraw in the phone’s settings. We use reports, sign-in records
      and crash reports because we have a legitimate interest in keeping Zanat safe and working.</p>
  </section>
  <section class="stack">
    <h2>Who sees it</h2>
    <ul>
      <li><strong>An employer</strong> sees your CV only when you apply to their job, and keeps only your name if
        you withdraw. If you message them, they see your name and photo.</li>
      <li><strong>Anyone</strong> can see a published job and its company, also on the web.</li>
      <li><strong>Moderators</strong> see a report and the names of the people in it. In a chat they read only the
        reported message, the 10 before it and the 10 after. The reported person is not told who reported them.</li>
      <li><strong>The SMS provider</strong> receives your number and the code, to deliver it.</li>
    </ul>
  </section>
  <section class="stack">
    <h2>When you delete your account</h2>
    <ul>
      <li>Your number, CV and its copies, notes, company details, job text, saved jobs, alerts, activity and blocks
        are erased right away. Photo and video files follow within a day.</li>
      <li>Your messages and the record of your applications remain under the name “Deleted user”. Anything that you typed
        into a message stays in it.</li>
      <li>Reports remain for their year, without your name.</li>
    </ul>
  </section>
  <section class="stack">
    <h2>Your rights</h2>
    <p>You can correct your data in the app, and export it or delete the account in Settings. You can also <a
      href="/delete-account?lang=en">delete it on the web</a>. To object to a use of your data or to restrict it,
      write to {{template "contactLink" .}}. You may complain to Albania’s Information and Data Protection Commissioner.</p>
  </section>
  <section class="stack">
    <h2>Cookies and logs</h2>
    <p>These pages set no cookies and load nothing from other companies. Zanat’s own logs hold no phone numbers,
      codes, messages or locations.</p>
  </section>
</article>
{{end}}
