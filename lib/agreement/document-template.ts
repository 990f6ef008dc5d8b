import { DOCUMENT_STYLES } from './document-styles';

/** A Mustache template. Double braces escape their value; never use triple braces here. */
export const DOCUMENT_TEMPLATE = `<!DOCTYPE html>
<html lang="es-MX">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Convenio de pago {{reference}}</title>
  <style>${DOCUMENT_STYLES}</style>
</head>
<body>
  <header>
    <div><p>{{company.name}}</p><h1>Convenio de pago</h1></div>
    <p class="reference">Folio <strong>{{reference}}</strong><br>{{date}}</p>
  </header>

  <section>
    <dl class="parties">
      <div><dt>Acreditado</dt><dd>{{borrowerName}}</dd></div>
      <div><dt>Acreedor</dt><dd>{{credit.clientName}}</dd></div>
      <div><dt>Gestor</dt><dd>{{collectorName}}</dd></div>
      <div><dt>Número de crédito</dt><dd>{{credit.id}}</dd></div>
      <div><dt>Tipo de crédito</dt><dd>{{credit.productName}}</dd></div>
      <div><dt>Saldo total al {{balanceDate}}</dt><dd>{{balance}}</dd></div>
    </dl>
  </section>

  {{#terms}}
  <section class="terms">
    <h3>{{productName}}</h3>
    <p class="secondary">{{kind}} que cubre el {{coverage}}. Importes en pesos mexicanos.</p>
    <dl class="figures">
      <div><dt>Total a pagar</dt><dd>{{total}}</dd></div>
      {{#discount}}<div><dt>Quita</dt><dd>{{discount}}</dd></div>{{/discount}}
      {{#isSinglePayment}}<div><dt>Plazo</dt><dd>Un solo pago</dd></div>{{/isSinglePayment}}
      {{#isMonthly}}
      <div><dt>Plazo</dt><dd>{{termMonths}} meses</dd></div>
      <div><dt>Mensualidad</dt><dd>{{payment}}</dd></div>
      {{/isMonthly}}
      {{#lastPayment}}<div><dt>Último pago</dt><dd>{{lastPayment}}</dd></div>{{/lastPayment}}
    </dl>
  </section>
  {{/terms}}

  {{#scheduleColumns.length}}
  <section>
    <h2>Calendario de pagos</h2>
    <div class="schedule">
      {{#scheduleColumns}}
      <table>
        <tr><th>Pago</th><th>Fecha límite</th><th class="amount">Importe</th></tr>
        {{#rows}}
        <tr><td>{{numbers}}</td><td>{{dates}}</td><td class="amount">{{amount}}</td></tr>
        {{/rows}}
      </table>
      {{/scheduleColumns}}
    </div>
  </section>
  {{/scheduleColumns.length}}

  {{#notes}}<section><h2>Observaciones</h2><p>{{notes}}</p></section>{{/notes}}

  {{! One section, so that a page break never separates the signatures from the conditions. }}
  <section class="closing">
    <h2>Condiciones</h2>
    <ol>
      <li><strong>Este convenio está sujeto a la confirmación del acreedor.</strong></li>
      <li>
        <strong>Todo pago se hace directamente al acreedor, nunca al gestor.</strong>
        Use solo los medios de pago que el acreedor le indique y conserve sus comprobantes.
      </li>
      <li>Los importes se calcularon con el saldo que el acreedor informó al {{balanceDate}}.</li>
      {{#terms.isMonthly}}
      <li>Los pagos vencen el mismo día de cada mes o, si el mes no tiene ese día, en su último día.</li>
      {{/terms.isMonthly}}
    </ol>

    <div class="signatures">
      <div>
        <div class="signature">
          {{#signature}}
          <svg role="img" aria-label="Firma del acreditado" viewBox="{{viewBox}}"><path d="{{path}}"/></svg>
          {{/signature}}
        </div>
        <strong>{{borrowerName}}</strong>
        <p class="secondary">Acreditado</p>
      </div>
      <div>
        <div class="signature"></div>
        <strong>{{collectorName}}</strong>
        <p class="secondary">Gestor{{#company.name}} de {{company.name}}{{/company.name}}</p>
      </div>
    </div>

    <footer class="secondary">
      <span>Folio {{reference}}</span>
      {{#company.phone}}<span>Teléfono: {{company.phone}}</span>{{/company.phone}}
      {{#company.complaintsContact}}
      <span>Quejas y aclaraciones: {{company.complaintsContact}}</span>
      {{/company.complaintsContact}}
    </footer>
  </section>
</body>
</html>`;
