import { BUREAUS } from "../../rules/credit/creditRequest.js";
import { addressAt } from "../sampleFirm/sampleCreditors.js";

// Sample data: the three made-up tradelines of every stand-in report.

const line = (creditor, loanType, dollars, bureau, accountNumber, openedOn, address) => ({
  creditor,
  balanceCents: dollars * 100,
  bureau,
  address: addressAt(...address),
  accountNumber,
  loanType,
  secured: loanType === "Automobile",
  ownership: "Individual",
  openedOn,
  holders: [0],
});

export const sampleLiabilities = [
  line("TRAILHEAD MOTOR CREDIT", "Automobile", 11_240, "Equifax", "40071188", "2022-04-11", [
    "PO BOX 9120",
    "PLANO",
    "TX",
    "75024",
  ]),
  line("BLUE HERON BANK", "CreditCard", 4186, "Experian", "5100427731", "2019-08-02", [
    "PO BOX 1994",
    "EAST HANOVER",
    "NJ",
    "07936",
  ]),
  line("ALDER & FINCH RECOVERY", "Collection", 912, "TransUnion", "88205046", "2024-01-19", [
    "400 MARKET ST",
    "DAYTON",
    "OH",
    "45402",
  ]),
];

const escaped = (text) => String(text).replace(/[<&]/g, (sign) => `&#${sign.charCodeAt(0)};`);
const within = (path, ...content) =>
  path.split("/").reduceRight((inner, name) => `<${name}>${inner}</${name}>`, content.flat().join(""));
const values = (fields) =>
  Object.entries(fields).flatMap(([name, value]) => (value ? within(name, escaped(value)) : []));

const liabilityXml = ({ creditor, address = {}, balanceCents, ...account }) =>
  within(
    "CREDIT_LIABILITY",
    within(
      "CREDIT_LIABILITY_CREDITOR",
      within(
        "ADDRESS",
        values({
          AddressLineText: address.street,
          CityName: address.city,
          PostalCode: address.zip,
          StateCode: address.state,
        }),
      ),
      within("NAME", values({ FullName: creditor })),
    ),
    within(
      "CREDIT_LIABILITY_DETAIL",
      values({
        CreditLiabilityAccountIdentifier: account.accountNumber,
        CreditLiabilityAccountOpenedDate: account.openedOn,
        CreditLiabilityAccountOwnershipType: account.ownership,
        CreditLiabilityAccountReportedDate: account.reportedOn,
        CreditLiabilityUnpaidBalanceAmount: balanceCents !== null && (balanceCents / 100).toFixed(2),
        CreditLoanType: account.loanType,
      }),
    ),
    within("CREDIT_REPOSITORIES/CREDIT_REPOSITORY/CreditRepositorySourceType", account.bureau),
  );

const fileXml = (bureau, isFrozen) =>
  within(
    "CREDIT_FILE",
    isFrozen
      ? within("CREDIT_ERROR_MESSAGES/CREDIT_ERROR_MESSAGE/CreditErrorMessageText", "FILE FROZEN")
      : [],
    within(
      "CREDIT_FILE_DETAIL",
      values({
        CreditFileResultStatusType: isFrozen ? "NoFileReturnedError" : "FileReturned",
        CreditRepositorySourceType: bureau,
      }),
    ),
  );

const subjectXml = ({ firstName, lastName }, place) =>
  within(
    "PARTY",
    within("INDIVIDUAL/NAME", values({ FirstName: firstName, LastName: lastName })),
    within("ROLES/ROLE/BORROWER/BORROWER_DETAIL/BorrowerClassificationType", place ? "Secondary" : "Primary"),
  );

const message = (content) =>
  `<MESSAGE xmlns="http://www.mismo.org/residential/2009/schemas">${within("DEAL_SETS", content)}</MESSAGE>`;

export const refusalXml = (text) =>
  message(
    within(
      "DEAL_SET_SERVICES/DEAL_SET_SERVICE/ERRORS/ERROR/ERROR_MESSAGES/ERROR_MESSAGE/ErrorMessageText",
      text,
    ),
  );

export const statusXml = ({ orderId, code, description, content = [] }) =>
  message(
    within(
      "DEAL_SET/DEALS/DEAL/SERVICES/SERVICE",
      content,
      within(
        "SERVICE_PRODUCT_FULFILLMENT/SERVICE_PRODUCT_FULFILLMENT_DETAIL",
        values({ VendorOrderIdentifier: orderId }),
      ),
      within("STATUSES/STATUS", values({ StatusCode: code, StatusDescription: description })),
    ),
  );

/** A finished report in MISMO 3.4. `frozen` names the bureaus that gave no file. */
export function reportXml({ orderId, subjects = [], liabilities = sampleLiabilities, frozen = [] } = {}) {
  const files = BUREAUS.map((bureau) => fileXml(bureau, frozen.includes(bureau)));
  const content = within(
    "CREDIT/CREDIT_RESPONSE",
    within("CREDIT_FILES", files),
    within("CREDIT_LIABILITIES", liabilities.map(liabilityXml)),
    within("PARTIES", subjects.map(subjectXml)),
  );
  return statusXml({ orderId, code: "Completed", content });
}
