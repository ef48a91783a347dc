import express from "express";
import { elementsAt, parseXml, textAt } from "../../server/credit/xmlTree.js";
import { refusalXml, reportXml, statusXml } from "./sampleReport.js";
import { hasPartnerLogin, startStandIn } from "./startStandIn.js";

const ACTION =
  "CREDIT/CREDIT_REQUEST/CREDIT_REQUEST_DATAS/CREDIT_REQUEST_DATA/CREDIT_REQUEST_DATA_DETAIL/CreditReportRequestActionType";
const ORDER_ID = "SERVICE_PRODUCT_FULFILLMENT/SERVICE_PRODUCT_FULFILLMENT_DETAIL/VendorOrderIdentifier";

const subjectOf = (party) => ({
  firstName: textAt(party, "INDIVIDUAL/NAME/FirstName"),
  lastName: textAt(party, "INDIVIDUAL/NAME/LastName"),
  ssn: textAt(party, "TAXPAYER_IDENTIFIERS/TAXPAYER_IDENTIFIER/TaxpayerIdentifierValue"),
  street: textAt(party, "ROLES/ROLE/BORROWER/RESIDENCES/RESIDENCE/ADDRESS/AddressLineText"),
});

/**
 * A stand-in credit vendor. `orders` are the reports that were bought. `behave` makes it "accept" orders, "reject"
 * them, "stall" with the report never ready, or "fail" with a server error.
 */
export async function startBureau() {
  const orders = [];
  let behaviour = "accept";

  function replyTo(deal) {
    const service = elementsAt(deal, "SERVICES/SERVICE");
    if (behaviour === "reject")
      return statusXml({ code: "Error", description: "The SSN does not match the name given." });
    if (textAt(service, ACTION) === "Submit") {
      const orderId = String(700_001 + orders.length);
      orders.push({ orderId, subjects: elementsAt(deal, "PARTIES/PARTY").map(subjectOf) });
      return statusXml({ orderId, code: "New" });
    }
    const order = orders.find(({ orderId }) => orderId === textAt(service, ORDER_ID));
    if (!order) return refusalXml("No such order");
    return behaviour === "stall" ? statusXml({ ...order, code: "Processing" }) : reportXml(order);
  }

  const router = express.Router().post("/", express.text({ type: "application/xml" }), (req, res) => {
    if (behaviour === "fail") return res.sendStatus(503);
    const deal = elementsAt(parseXml(req.body), "MESSAGE/DEAL_SETS/DEAL_SET/DEALS/DEAL");
    return res.type("xml").send(hasPartnerLogin(req) ? replyTo(deal) : refusalXml("Login failed"));
  });
  return { ...(await startStandIn(router)), orders, behave: (next) => void (behaviour = next) };
}
