{{define "title"}}{{translate "site.privacy"}}{{end}}

{{define "content"}}
<article class="container document stack-large">
  <header class="stack">
    <h1>{{template "title" .}}</h1>
    <p class="muted">Zanat drejtohet nga {{.Settings.OperatorName}}, që përgjigjet për të dhënat e tua. Për çdo
      pyetje rreth tyre, shkruaj te {{template "contactLink" .}}.</p>
    <p class="notice tone-accent">
      {{renderIcon "shield-checkmark"}}
      Nuk i shesim të dhënat e tua, nuk shfaqim reklama dhe nuk ia tregojmë kurrë numrin apo vendndodhjen tënde një
        përdoruesi tjetër.
    </p>
  </header>
  <section class="stack">
    <h2>Çfarë ruajmë dhe për sa kohë</h2>
    <dl class="card">
      <div>
        <dt>Llogaria</dt>
        <dd>Numrin e telefonit, rolet, gjuhën dhe cilësimet e njoftimeve, që të mund të hysh. I ruajmë derisa të fshish
          llogarinë. Një hyrje vlen 90 ditë.</dd>
      </div>
      <div>
        <dt>CV-ja</dt>
        <dd>Ato që shkruan vetë: emrin, vitin e lindjes, qytetin, foton, përvojën, aftësitë, gjuhët dhe punën që
          kërkon. Çdo aplikim mban një kopje të CV-së dhe shënimin tënd. I ruajmë derisa të fshish llogarinë.</dd>
      </div>
      <div>
        <dt>Intervistat</dt>
        <dd>Orën dhe vendin e ftesës, si dhe përgjigjen. Vendi fshihet kur punëdhënësi fshin llogarinë; pjesa tjetër
          mbetet në historikun e aplikimit.</dd>
      </div>
      <div>
        <dt>Biznesi dhe punët</dt>
        <dd>Tekstin, pikat në hartë, fotot dhe videot. I ruajmë derisa të fshish llogarinë. Nga çdo skedar heqim vendndodhjen
          dhe të dhënat e tjera shoqëruese. Një skedar që nuk përdoret askund fshihet pasi mbush 7 ditë.</dd>
      </div>
      <div>
        <dt>Aktiviteti</dt>
        <dd>Punët që hap, që ruan dhe ku aplikon, kërkimet e ruajtura si njoftime dhe personat që bllokon. I ruajmë derisa të
          fshish llogarinë. Aktiviteti i 60 ditëve të fundit përcakton renditjen e punëve për ty.</dd>
      </div>
      <div>
        <dt>Vendndodhja</dt>
        <dd>Nëse e lejon, aplikacioni dërgon pozicionin tënd, të rrumbullakosur në rreth 100 m, për të llogaritur
          largësitë. E ruajmë vetëm si qendër të një njoftimi “afër meje” ose si pikë në hartë të një pune që
          publikon.</dd>
      </div>
      <div>
        <dt>Mesazhet</dt>
        <dd>Tekstin dhe kohën kur u dërguan e u lexuan. Ato i mbeten personit tjetër edhe pasi ti fshin
          llogarinë.</dd>
      </div>
      <div>
        <dt>Njoftimet</dt>
        <dd>Një identifikues të rastësishëm të instalimit, derisa të dalësh nga llogaria, dhe njoftimet që telefoni
          yt nuk i ka marrë ende, deri në 3 ditë.</dd>
      </div>
      <div>
        <dt>Raportimet</dt>
        <dd>Kush raportoi, çfarë dhe pse, me një kopje të tekstit të raportuar. Për një vit pasi e shqyrton një
          moderator. Shënimi i vendimit ruhet edhe më pas.</dd>
      </div>
      <div>
        <dt>Kodet e hyrjes</dt>
        <dd>Numrin, kohën dhe një gjurmë të koduar të kodit e të adresës IP, për të ndaluar abuzimet. Për rreth një
          ditë.</dd>
      </div>
      <div>
        <dt>Raportet e gabimeve</dt>
        <dd>Nëse aplikacioni mbyllet nga një gabim, mund t’i dërgojë Sentry-t gabimin, modelin dhe sistemin e
          telefonit, si dhe identifikuesin e llogarisë. Aty nuk ka emër, numër apo mesazh.</dd>
      </div>
    </dl>
  </section>
  <section class="stack">
    <h2>Pse mund t’i përdorim</h2>
    <p>Llogarinë, CV-në, punët, aktivitetin dhe mesazhet i përdorim për të të dhënë shërbimin që ke kërkuar.
      Vendndodhjen e përdorim me pëlqimin tënd, të cilin mund ta tërheqësh te cilësimet e telefonit. Raportimet, të
      dhënat e hyrjes dhe raportet e gabimeve i përdorim sepse kemi interes të ligjshëm që Zanat të jetë i sigurt
      dhe të punojë mirë.</p>
  </section>
  <section class="stack">
    <h2>Kush i sheh</h2>
    <ul>
      <li><strong>Punëdhënësi</strong> e sheh CV-në tënde vetëm kur aplikon në punën e tij. Nëse e tërheq aplikimin,
        i mbetet vetëm emri. Nëse i shkruan, sheh emrin dhe foton tënde.</li>
      <li><strong>Kushdo</strong> mund ta shohë një punë të publikuar dhe biznesin e saj, edhe në internet.</li>
      <li><strong>Moderatorët</strong> shohin raportimin dhe emrat e personave në të. Në një bisedë lexojnë vetëm
        mesazhin e raportuar, 10 para tij dhe 10 pas tij. Personit të raportuar nuk i tregohet kush e raportoi.</li>
      <li><strong>Operatori i SMS-ve</strong> merr numrin tënd dhe kodin, për ta dërguar.</li>
    </ul>
  </section>
  <section class="stack">
    <h2>Kur fshin llogarinë</h2>
    <ul>
      <li>Numri, CV-ja dhe kopjet e saj, shënimet, të dhënat e biznesit, teksti i punëve, punët e ruajtura,
        njoftimet, aktiviteti dhe bllokimet fshihen menjëherë. Skedarët e fotove dhe të videove fshihen brenda një
        dite.</li>
      <li>Mesazhet dhe historiku i aplikimeve mbeten me emrin “Përdorues i fshirë”. Çfarë ke shkruar në një mesazh
        mbetet aty.</li>
      <li>Raportimet mbeten deri në fund të afatit të tyre, pa emrin tënd.</li>
    </ul>
  </section>
  <section class="stack">
    <h2>Të drejtat e tua</h2>
    <p>Të dhënat mund t’i ndreqësh në aplikacion. Te Cilësimet mund t’i shkarkosh ose të fshish llogarinë. Mund ta
      <a href="/delete-account?lang=sq">fshish edhe nga interneti</a>. Për të kundërshtuar ose kufizuar një përdorim
      të të dhënave, shkruaj te {{template "contactLink" .}}. Mund të ankohesh te Komisioneri për të Drejtën e Informimit dhe Mbrojtjen e
      të Dhënave Personale.</p>
  </section>
  <section class="stack">
    <h2>Cookies dhe regjistrat</h2>
    <p>Këto faqe nuk vendosin cookies dhe nuk ngarkojnë asgjë nga kompani të tjera. Regjistrat e Zanat nuk mbajnë
      numra telefoni, kode, mesazhe apo vendndodhje.</p>
  </section>
</article>
{{end}}
