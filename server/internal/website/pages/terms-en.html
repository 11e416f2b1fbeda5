{{define "title"}}{{translate "site.terms"}}{{end}}

{{define "content"}}
<article class="container document stack-large">
  <header class="stack">
    <h1>{{template "title" .}}</h1>
    <p class="muted">{{.Settings.OperatorName}} runs Zanat, where job seekers and employers in Albania find each
      other. By signing in you accept these terms.</p>
    <p class="notice tone-accent">
      {{renderIcon "shield-checkmark"}}
      Zanat is free. Nobody may ask you for money to apply, to be interviewed or to be hired.
    </p>
  </header>
  <section class="stack">
    <h2>Your account</h2>
    <ul>
      <li>You must be at least 16 and use a phone number that is yours.</li>
      <li>Keep your sign-in code to yourself. We never ask for it in a call or a chat.</li>
      <li>What you write about yourself or your company must be true.</li>
    </ul>
  </section>
  <section class="stack">
    <h2>If you post a job</h2>
    <ul>
      <li>Post only real openings that you are entitled to fill, and close them when they are filled. A job closes
        by itself after 30 days.</li>
      <li>State the real monthly pay, in new lek.</li>
      <li>Use a candidate’s CV and messages only to fill the job, and don’t pass them on.</li>
      <li>You are responsible for following Albanian labour law.</li>
    </ul>
  </section>
  <section class="stack">
    <h2>What is not allowed</h2>
    <ul>
      <li>Scams, or asking candidates for fees, deposits or bank card details.</li>
      <li>Discrimination, harassment, threats, or sexual or illegal content.</li>
      <li>Posing as another person or company, or using photos that you have no right to use.</li>
      <li>Spam, or collecting other people’s data from Zanat.</li>
    </ul>
  </section>
  <section class="stack">
    <h2>Your content</h2>
    <p>Your text, photos and videos remain yours. You allow us to store and show them as far as the service needs. A
      published job is public and can be shared by link. The <a href="/privacy?lang=en">privacy policy</a> says who
      sees what.</p>
  </section>
  <section class="stack">
    <h2>Reports and moderation</h2>
    <p>You can report any job or message, and block anyone you chat with. A person reviews each report, and nothing
      is hidden automatically. We may hide a job or message, close a conversation or suspend an account that breaks
      these terms. If you think that we got it wrong, write to {{template "contactLink" .}}.</p>
  </section>
  <section class="stack">
    <h2>What we don’t promise</h2>
    <p>We are not the employer or a party to any contract between users. We don’t check jobs or CVs before they
      appear, and can’t promise you a job, a candidate or a service without interruptions. This takes away none of
      your rights under the law.</p>
  </section>
  <section class="stack">
    <h2>Leaving, changes and the law</h2>
    <p>You can <a href="/delete-account?lang=en">delete your account</a> at any time. If these terms change, the new
      version appears on this page. Albanian law applies.</p>
  </section>
</article>
{{end}}
