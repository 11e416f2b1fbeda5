{{define "title"}}{{translate "site.terms"}}{{end}}

{{define "content"}}
<article class="container document stack-large">
  <header class="stack">
    <h1>{{template "title" .}}</h1>
    <p class="muted">Zanat drejtohet nga {{.Settings.OperatorName}} dhe lidh punëkërkuesit me punëdhënësit në
      Shqipëri. Duke hyrë, pranon këto kushte.</p>
    <p class="notice tone-accent">
      {{renderIcon "shield-checkmark"}}
      Zanat është falas. Askush nuk mund të të kërkojë para për të aplikuar, për intervistë apo për t’u punësuar.
    </p>
  </header>
  <section class="stack">
    <h2>Llogaria jote</h2>
    <ul>
      <li>Duhet të jesh të paktën 16 vjeç dhe të përdorësh numrin tënd të telefonit.</li>
      <li>Mos ia jep askujt kodin e hyrjes. Ne nuk ta kërkojmë kurrë me telefonatë apo në bisedë.</li>
      <li>Ato që shkruan për veten ose për biznesin duhet të jenë të vërteta.</li>
    </ul>
  </section>
  <section class="stack">
    <h2>Nëse publikon një punë</h2>
    <ul>
      <li>Publiko vetëm vende pune të vërteta, për të cilat ke të drejtë të punësosh, dhe mbylli kur plotësohen. Një
        punë mbyllet vetë pas 30 ditësh.</li>
      <li>Shëno pagën e vërtetë mujore, në lekë të rinj.</li>
      <li>CV-në dhe mesazhet e kandidatit përdori vetëm për atë vend pune dhe mos ua jep të tjerëve.</li>
      <li>Ti përgjigjesh për zbatimin e legjislacionit shqiptar të punës.</li>
    </ul>
  </section>
  <section class="stack">
    <h2>Çfarë nuk lejohet</h2>
    <ul>
      <li>Mashtrimi ose kërkimi i tarifave, i kaparit apo i të dhënave të kartës bankare nga kandidatët.</li>
      <li>Diskriminimi, ngacmimi, kërcënimet dhe përmbajtja seksuale ose e paligjshme.</li>
      <li>Të hiqesh si një person a biznes tjetër, ose të përdorësh foto pa pasur të drejtë.</li>
      <li>Mesazhet e padëshiruara ose mbledhja e të dhënave të të tjerëve nga Zanat.</li>
    </ul>
  </section>
  <section class="stack">
    <h2>Përmbajtja jote</h2>
    <p>Tekstet, fotot dhe videot mbeten të tuat. Na lejon t’i ruajmë dhe t’i shfaqim aq sa i duhet shërbimit. Një
      punë e publikuar është publike dhe mund të shpërndahet me lidhje. <a href="/privacy?lang=sq">Politika e
      privatësisë</a> tregon kush sheh çfarë.</p>
  </section>
  <section class="stack">
    <h2>Raportimet dhe moderimi</h2>
    <p>Mund të raportosh çdo punë ose mesazh dhe të bllokosh këdo me të cilin bisedon. Çdo raportim e shqyrton një
      njeri dhe asgjë nuk hiqet automatikisht. Mund të heqim një punë a mesazh, të mbyllim një bisedë ose të
      pezullojmë një llogari që shkel këto kushte. Nëse mendon se kemi gabuar, shkruaj te {{template "contactLink" .}}.</p>
  </section>
  <section class="stack">
    <h2>Çfarë nuk premtojmë</h2>
    <p>Nuk jemi punëdhënësi dhe as palë në ndonjë kontratë mes përdoruesve. Nuk i kontrollojmë punët dhe CV-të para
      se të shfaqen dhe nuk mund të të premtojmë punë, kandidatë apo shërbim pa ndërprerje. Kjo nuk të heq asnjë të
      drejtë që ta jep ligji.</p>
  </section>
  <section class="stack">
    <h2>Largimi, ndryshimet dhe ligji</h2>
    <p>Mund ta <a href="/delete-account?lang=sq">fshish llogarinë</a> në çdo kohë. Nëse këto kushte ndryshojnë,
      versioni i ri shfaqet në këtë faqe. Zbatohet ligji shqiptar.</p>
  </section>
</article>
{{end}}
