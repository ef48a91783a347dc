import { decodeBuffer } from "encoding-sniffer";
import { BUREAUS } from "../../rules/credit/creditRequest.js";
import { limits } from "../../rules/limits.js";
import { formatCount } from "../../rules/text.js";
import { dateAt, readLiability } from "./mismoLiability.js";
import { elementsAt, parseXml, textAt, textsAt } from "./xmlTree.js";

const PLACES = ["Primary", "Secondary"];
const WAITING = ["New", "Processing", "Pending"];
const LONGEST_MESSAGE = 1000;
const CLASSIFICATION = "BORROWER/BORROWER_DETAIL/BorrowerClassificationType";
const CREDIT_ERRORS = "CREDIT_ERROR_MESSAGES/CREDIT_ERROR_MESSAGE";

const sourceOf = (file) => textAt(file, "CREDIT_FILE_DETAIL/CreditRepositorySourceType");
const wasReturned = (file) =>
  textAt(file, "CREDIT_FILE_DETAIL/CreditFileResultStatusType") === "FileReturned";

/** Gives a function that tells whose an element is: 0 for the primary borrower, 1 for the secondary, or both. */
function holdersIn(service, parties) {
  const roles = elementsAt(parties, "ROLES/ROLE");
  const relationships = elementsAt(service, "RELATIONSHIPS/RELATIONSHIP");
  const labelsHeld = PLACES.map((place) => {
    const role = roles.find((candidate) => textAt(candidate, CLASSIFICATION) === place);
    return new Set(
      relationships.filter((link) => role && link["@_to"] === role["@_label"]).map((link) => link["@_from"]),
    );
  });
  return (element) => [0, 1].filter((place) => labelsHeld[place].has(element["@_label"]));
}

function missingFilesIn(response, files, holdersOf) {
  const saysFrozen = (errors) =>
    textsAt(errors, "CreditErrorMessageText").some((text) => /FROZEN|FREEZE/i.test(text));
  const frozenSources = elementsAt(response, CREDIT_ERRORS)
    .filter(saysFrozen)
    .map((error) => textAt(error, "CreditErrorMessageSourceType"));
  function missing(bureau, file = {}) {
    const errors = elementsAt(file, CREDIT_ERRORS);
    const isFrozen = errors.length ? saysFrozen(errors) : frozenSources.includes(bureau);
    return { bureau, isFrozen, holders: holdersOf(file) };
  }
  return BUREAUS.flatMap((bureau) => {
    const own = files.filter((file) => sourceOf(file) === bureau);
    return own.length
      ? own.filter((file) => !wasReturned(file)).map((file) => missing(bureau, file))
      : missing(bureau);
  });
}

const subjectsAmong = (parties) =>
  PLACES.flatMap(
    (place) => parties.find((party) => textAt(party, `ROLES/ROLE/${CLASSIFICATION}`) === place) ?? [],
  ).map((party) => ({
    firstName: textAt(party, "INDIVIDUAL/NAME/FirstName"),
    lastName: textAt(party, "INDIVIDUAL/NAME/LastName"),
  }));

const bankruptciesIn = (response) =>
  elementsAt(response, "CREDIT_PUBLIC_RECORDS/CREDIT_PUBLIC_RECORD/CREDIT_PUBLIC_RECORD_DETAIL").flatMap(
    (record) => {
      const type = /^Bankruptcy(?:Chapter(\d+))?/.exec(textAt(record, "CreditPublicRecordType"));
      return type ? { chapter: type[1], filedOn: dateAt(record, "CreditPublicRecordFiledDate") } : [];
    },
  );

function readCompleted(service) {
  const response = elementsAt(service, "CREDIT/CREDIT_RESPONSE");
  const files = elementsAt(response, "CREDIT_FILES/CREDIT_FILE");
  const liabilities = elementsAt(response, "CREDIT_LIABILITIES/CREDIT_LIABILITY");
  if (!files.length)
    return { status: "failed", message: "The order was completed, but no bureau's file came with it." };
  if (liabilities.length > limits.tradelinesInReport)
    return {
      fault: `lists more than the ${formatCount(limits.tradelinesInReport)} accounts that a report may have`,
    };
  const parties = elementsAt(response, "PARTIES/PARTY");
  const holdersOf = holdersIn(service, parties);
  return {
    status: "ready",
    subjects: subjectsAmong(parties),
    liabilities: liabilities.map((liability) => ({
      ...readLiability(liability),
      holders: holdersOf(liability),
    })),
    missingFiles: missingFilesIn(response, files, holdersOf),
    bankruptcies: bankruptciesIn(response),
  };
}

function readMessage(tree) {
  const failure = (message) => ({ status: "failed", message: message || "The bureau gave no reason." });
  const sets = elementsAt(tree, "MESSAGE/DEAL_SETS");
  const errors = elementsAt(sets, "DEAL_SET_SERVICES/DEAL_SET_SERVICE/ERRORS/ERROR");
  if (errors.length)
    return failure(textAt(errors, "ERROR_MESSAGES/ERROR_MESSAGE/ErrorMessageText", LONGEST_MESSAGE));

  const services = elementsAt(sets, "DEAL_SET/DEALS/DEAL/SERVICES/SERVICE");
  const reports = services.filter((service) => elementsAt(service, "CREDIT/CREDIT_RESPONSE").length);
  if (reports.length > 1) return { fault: "holds several reports, and only one can be read at a time" };
  const service = reports[0] ?? services[0];
  const orderId =
    textAt(service, "SERVICE_PRODUCT_FULFILLMENT/SERVICE_PRODUCT_FULFILLMENT_DETAIL/VendorOrderIdentifier") ||
    null;
  const code = textAt(service, "STATUSES/STATUS/StatusCode");
  if (WAITING.includes(code)) return { orderId, status: "requested" };
  if (code === "Error")
    return { orderId, ...failure(textAt(service, "STATUSES/STATUS/StatusDescription", LONGEST_MESSAGE)) };
  return code === "Completed"
    ? { orderId, ...readCompleted(service) }
    : { fault: "is not a MISMO 3.4 credit report" };
}

/**
 * Reads a bureau's MISMO 3.4 reply as `{ status, orderId, message }`, with what a ready one holds. One that cannot
 * be read gives a `fault`, which ends the sentence "This file …".
 */
export default function readMismoReply(bytes) {
  let tree;
  try {
    tree = parseXml(decodeBuffer(Buffer.from(bytes), { defaultEncoding: "utf-8" }).trim());
  } catch {
    return { fault: "is not XML, or is damaged or cut short" };
  }
  return readMessage(tree);
}
