import { removeAccents } from '@suindara/shared/formats/search-text';
import type { ImportField } from '@suindara/shared/schemas/client-import';

const MAX_LABEL_LENGTH = 60;

// The first match wins, so "Endereço de e-mail" is an e-mail and "Nome do contato" is a contact.
const LABEL_PATTERNS: readonly (readonly [ImportField | null, RegExp])[] = [
  ['email', /\be ?mails?\b|\b(correio|endereco) eletronico\b/],
  [
    'address',
    /^endereco completo\b|\b(rua|logradouro) (e )?(n|no|numero)\b|^tipo (d[eo] )?logradouro$/,
  ],
  ['postalCode', /\b(cep|c e p|zip|zipcode|postcode|postal)\b/],
  ['areaCode', /^(ddd|area code)( \w+)?$/],
  [
    null,
    /\b(cod|codigo|code|tipo|type|label|data|dt|date|desde|since|inscricao|status|civil|fiscal|vendedor|tecnico|mae|pai)\b/,
  ],
  ['document', /\b(cpf|c p f|cnpj|c n p j|cpfcnpj|cnpjcpf|cgc|doc|documento|document|tax ?id)\b/],
  [
    'phone',
    /\b(tel|telefones?|fones?|cel|celular|whats ?app|whats|zap|(tele)?phones?|mobile|cell)\b/,
  ],
  ['contactName', /\b(contatos?|responsavel|sindic[oa]|zeladora?|contact)\b/],
  [
    'streetNumber',
    /^((street|house|address|endereco) )?(n|no|nr|nro|num|numero|number)( d[oa] (endereco|imovel|casa))?$/,
  ],
  [
    'complement',
    /\b(compl?|complemento|complement|apto|apartamento|bloco|apartment|suite|line 2)\b/,
  ],
  ['district', /\b(bairro|district|neighbou?rhood)\b/],
  ['city', /\b(cidade|municipio|localidade|city|town)\b/],
  ['state', /\b(uf|estado|state)\b/],
  ['address', /\b(end|endereco|logradouro|rua|avenida|address|street)\b/],
  [
    'accessNotes',
    /\b(ponto de ref(erencia)?|(instrucoes|observacoes) de acesso|access notes)\b|^acesso$/,
  ],
  ['notes', /\b(obs|observac(ao|oes)|notas?|anotacoes|comentarios?|notes?|comments?|remarks)\b/],
  ['lastName', /^(sobrenome|surname|(last|family) name)$/],
  [
    'name',
    /\b(nome|razao|fantasia|name)\b|^((clientes?|empresa|condominio|estabelecimento|contratante|clients?|customers?|company)( ou | |$))+$/,
  ],
];

export function detectField(label: string): ImportField | null {
  if (label.length > MAX_LABEL_LENGTH) return null;
  const words = removeAccents(label)
    .replace(/[a-z](?=[A-Z])|[a-zA-Z](?=\d)/g, '$& ')
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

/** "Nº" numbers the rows when it is the first column, and is a phone when it follows "DDD". */
export function detectMapping(labels: readonly string[]): (ImportField | null)[] {
  const fields = labels.map(detectField);
  const firstIndex = labels.findIndex(Boolean);
  return fields.map((field, index) => {
    if (field !== 'streetNumber') return field;
    if (fields[index - 1] === 'areaCode') return 'phone';
    return index === firstIndex && fields[index + 1] !== 'address' ? null : field;
  });
}
