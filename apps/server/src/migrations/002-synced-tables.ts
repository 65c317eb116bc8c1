/**
 * `UNIQUE (id, "companyId")` lets a foreign key require a row of the same company. It is also the
 * target of every upsert, so that another company's id violates the primary key instead of being
 * overwritten.
 */
function createRootTable(table: string, columns: string, idType = 'uuid'): string {
  return `
CREATE TABLE "${table}" (
  id ${idType} PRIMARY KEY,
  "companyId" uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  "syncVersion" bigint NOT NULL,
  "updatedAt" timestamptz NOT NULL,
  "deletedAt" timestamptz,
  ${columns},
  UNIQUE (id, "companyId")
);
CREATE INDEX ON "${table}" ("companyId", "syncVersion", id);`;
}

const LOCATION_COLUMNS = `
  "clientId" uuid NOT NULL,
  "clientSiteId" uuid,
  FOREIGN KEY ("clientId", "companyId") REFERENCES clients (id, "companyId"),
  FOREIGN KEY ("clientSiteId", "companyId") REFERENCES "clientSites" (id, "companyId")`;

const VISIT_COLUMNS = `${LOCATION_COLUMNS},
  "technicianId" uuid NOT NULL REFERENCES members,
  address text NOT NULL,
  "assistantIds" uuid[] NOT NULL,
  "scheduledTime" text NOT NULL,
  "serviceTypeIds" uuid[] NOT NULL,
  notes text`;

// json instead of jsonb: these values are only ever written and read whole, and json is copied
// to a pull page as it is stored.
const FIELD_WORK_COLUMNS = `
  "startedAt" timestamptz,
  "finishedAt" timestamptz,
  "clientInstructions" text,
  "technicianNotes" text,
  "completionSnapshot" json,
  "visitAttempts" json NOT NULL,
  "orderPests" json NOT NULL,
  "productApplications" json NOT NULL,
  "equipmentInstalls" json NOT NULL,
  photos json NOT NULL,
  signatures json NOT NULL`;

const CATALOG_TABLES = [
  `CREATE DOMAIN "serviceCategory" AS text CHECK (VALUE IN ('pest_control', 'cleaning'));`,
  createRootTable(
    'serviceTypes',
    `name text NOT NULL,
    category "serviceCategory" NOT NULL,
    "defaultInstructions" text,
    "cleaningIntervalMonths" integer CHECK ("cleaningIntervalMonths" > 0)`,
  ),
  createRootTable(
    'pests',
    `name text NOT NULL,
    "scientificName" text,
    "defaultWarrantyDays" integer NOT NULL CHECK ("defaultWarrantyDays" >= 0)`,
  ),
  createRootTable(
    'products',
    `name text NOT NULL,
    "activeIngredient" text NOT NULL,
    "registrationNumber" text NOT NULL,
    "chemicalGroup" text NOT NULL,
    antidote text NOT NULL,
    concentration text NOT NULL`,
  ),
  createRootTable(
    'equipmentTypes',
    `name text NOT NULL,
    "valueLabel" text,
    category "serviceCategory" NOT NULL,
    "readingKind" text NOT NULL CHECK ("readingKind" IN ('text', 'options', 'count')),
    "readingOptions" json NOT NULL`,
  ),
];

const CLIENT_TABLES = [
  createRootTable(
    'clients',
    `name text NOT NULL,
    document text,
    phone text,
    email text,
    address text NOT NULL,
    "accessNotes" text,
    notes text,
    contacts json NOT NULL`,
  ),
  createRootTable(
    'clientSites',
    `"clientId" uuid NOT NULL,
    name text NOT NULL,
    address text NOT NULL,
    "accessNotes" text,
    FOREIGN KEY ("clientId", "companyId") REFERENCES clients (id, "companyId")`,
  ),
  createRootTable(
    'monitoringStations',
    `${LOCATION_COLUMNS},
    number integer NOT NULL CHECK (number > 0),
    "equipmentTypeId" uuid NOT NULL,
    location text NOT NULL,
    FOREIGN KEY ("equipmentTypeId", "companyId") REFERENCES "equipmentTypes" (id, "companyId")`,
  ),
  createRootTable(
    'servicePlans',
    `${VISIT_COLUMNS},
    "intervalUnit" text NOT NULL CHECK ("intervalUnit" IN ('week', 'month')),
    "intervalCount" integer NOT NULL CHECK ("intervalCount" > 0),
    "startDate" date NOT NULL,
    "endDate" date`,
  ),
  `CREATE INDEX ON "clientSites" ("clientId");
  CREATE INDEX ON "monitoringStations" ("clientId");
  CREATE INDEX ON "monitoringStations" ("clientSiteId") WHERE "clientSiteId" IS NOT NULL;
  CREATE INDEX ON "servicePlans" ("clientId");
  CREATE INDEX ON "servicePlans" ("clientSiteId") WHERE "clientSiteId" IS NOT NULL;`,
];

const ORDER_TABLES = [
  createRootTable(
    'serviceOrders',
    `number integer NOT NULL CHECK (number > 0),
    "scheduledDate" date NOT NULL,
    ${VISIT_COLUMNS},
    status text NOT NULL CHECK (status IN ('scheduled', 'in_progress', 'completed', 'cancelled')),
    "documentCode" text NOT NULL UNIQUE,
    "temporaryNumber" text,
    "parentOrderId" uuid,
    "cancelledAt" timestamptz,
    "cancellationReason" text,
    "scheduleUpdatedAt" timestamptz NOT NULL,
    "executionUpdatedAt" timestamptz,
    "formerTechnicianIds" uuid[] NOT NULL,
    "formerLocations" json NOT NULL,
    "servicePlanId" uuid,
    "planOccurrenceDate" date,
    "isDetachedFromPlan" boolean NOT NULL,
    ${FIELD_WORK_COLUMNS},
    "childTombstones" json NOT NULL,
    "previousVisit" json,
    "issuerSnapshot" json,
    "completionConflicts" json NOT NULL,
    "orderCorrections" json NOT NULL,
    UNIQUE (number, "companyId"),
    FOREIGN KEY ("servicePlanId", "companyId") REFERENCES "servicePlans" (id, "companyId"),
    CHECK ((status = 'completed') = ("finishedAt" IS NOT NULL)),
    CHECK (num_nulls("finishedAt", "completionSnapshot", "issuerSnapshot") IN (0, 3)),
    CHECK (("servicePlanId" IS NULL) = ("planOccurrenceDate" IS NULL))`,
  ),
  `-- A typical completed order then stays in its page uncompressed.
  ALTER TABLE "serviceOrders" SET (toast_tuple_target = 8160);
  CREATE INDEX ON "serviceOrders" ("clientId", "technicianId");
  CREATE INDEX ON "serviceOrders" ("clientSiteId") WHERE "clientSiteId" IS NOT NULL;
  CREATE INDEX ON "serviceOrders" ("scheduledDate", "companyId");
  CREATE INDEX ON "serviceOrders" ("companyId", "clientId")
    WHERE status IN ('scheduled', 'in_progress');
  CREATE UNIQUE INDEX ON "serviceOrders" ("servicePlanId", "planOccurrenceDate")
    WHERE "servicePlanId" IS NOT NULL;`,
  // "orderId" has no foreign key, because work is also held for an order that the server lacks.
  createRootTable(
    'heldWork',
    `"orderId" uuid NOT NULL,
    "memberId" uuid REFERENCES members,
    reason text NOT NULL,
    ${FIELD_WORK_COLUMNS}`,
    'text',
  ),
  `CREATE INDEX ON "heldWork" ("orderId");`,
];

const BOOKKEEPING_TABLES = `
CREATE TABLE "orderKeys" (
  key text COLLATE "C" PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "orderId" uuid NOT NULL
);

CREATE TABLE "mediaOwners" (
  "companyId" uuid,
  "mediaKey" text COLLATE "C",
  "orderId" uuid,
  "memberId" uuid,
  PRIMARY KEY ("companyId", "mediaKey")
);

-- These two tables get 12 rows per finished order, always under the company lock. A foreign key
-- would look the locked company up again for each row, so a trigger cascades the deletion instead.
CREATE FUNCTION "deleteCompanyKeys"() RETURNS trigger LANGUAGE plpgsql AS '
BEGIN
  DELETE FROM "orderKeys" WHERE "companyId" = OLD.id;
  DELETE FROM "mediaOwners" WHERE "companyId" = OLD.id;
  RETURN NULL;
END';
CREATE TRIGGER "deleteCompanyKeys" AFTER DELETE ON companies
  FOR EACH ROW EXECUTE FUNCTION "deleteCompanyKeys"();

CREATE TABLE "operationReceipts" (
  "memberId" uuid REFERENCES members ON DELETE CASCADE,
  "operationId" text COLLATE "C",
  outcome text NOT NULL CHECK (outcome IN ('applied', 'superseded')),
  PRIMARY KEY ("operationId", "memberId")
);

CREATE TABLE "clientAssignments" (
  "technicianId" uuid REFERENCES members ON DELETE CASCADE,
  "clientId" uuid,
  "syncVersion" bigint NOT NULL,
  PRIMARY KEY ("clientId", "technicianId")
);
CREATE INDEX ON "clientAssignments" ("technicianId", "syncVersion");

CREATE TABLE "planRuns" (
  "companyId" uuid PRIMARY KEY REFERENCES companies ON DELETE CASCADE,
  "runDate" date NOT NULL
);`;

export const CREATE_SYNCED_TABLES = [
  ...CATALOG_TABLES,
  ...CLIENT_TABLES,
  ...ORDER_TABLES,
  BOOKKEEPING_TABLES,
].join('\n');
