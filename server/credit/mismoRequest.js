import XmlBuilder from "fast-xml-builder";

const builder = new XmlBuilder({ ignoreAttributes: false, suppressEmptyNode: true });
const SERVICE_LABEL = "Service1";
const partyLabel = (place) => `Party${place + 1}`;

// MISMO's schema fixes the order of elements.
const partyOf = ({ firstName, middleName, lastName, suffix, ssn, address }, place) => ({
  "@_SequenceNumber": place + 1,
  "@_xlink:label": partyLabel(place),
  INDIVIDUAL: {
    NAME: {
      FirstName: firstName,
      LastName: lastName,
      MiddleName: middleName ?? undefined,
      SuffixName: suffix ?? undefined,
    },
  },
  ROLES: {
    ROLE: {
      BORROWER: {
        RESIDENCES: {
          RESIDENCE: {
            ADDRESS: {
              AddressLineText: [address.street, address.street2].filter(Boolean).join(" "),
              CityName: address.city,
              CountryCode: "US",
              PostalCode: address.zip.replace("-", ""),
              StateCode: address.state,
            },
            RESIDENCE_DETAIL: { BorrowerResidencyType: "Current" },
          },
        },
      },
      ROLE_DETAIL: { PartyRoleType: "Borrower" },
    },
  },
  TAXPAYER_IDENTIFIERS: {
    TAXPAYER_IDENTIFIER: {
      TaxpayerIdentifierType: "SocialSecurityNumber",
      TaxpayerIdentifierValue: ssn.replaceAll("-", ""),
    },
  },
});

const relationshipOf = (_party, place) => ({
  "@_xlink:arcrole": "urn:fdc:Meridianlink.com:2017:mortgage/PARTY_IsVerifiedBy_SERVICE",
  "@_xlink:from": partyLabel(place),
  "@_xlink:to": SERVICE_LABEL,
});

const creditOrderInXml = {
  ServiceProductDescription: "CreditOrder",
  EXTENSION: {
    OTHER: {
      SERVICE_PREFERRED_RESPONSE_FORMATS: {
        "@_xmlns": "inetapi/MISMO3_4_MCL_Extension.xsd",
        SERVICE_PREFERRED_RESPONSE_FORMAT: {
          SERVICE_PREFERRED_RESPONSE_FORMAT_DETAIL: { PreferredResponseFormatType: "Xml" },
        },
      },
    },
  },
};

const serviceOf = (orderId) => ({
  "@_xlink:label": SERVICE_LABEL,
  CREDIT: {
    CREDIT_REQUEST: {
      CREDIT_REQUEST_DATAS: {
        CREDIT_REQUEST_DATA: {
          CREDIT_REPOSITORY_INCLUDED: {
            CreditRepositoryIncludedEquifaxIndicator: true,
            CreditRepositoryIncludedExperianIndicator: true,
            CreditRepositoryIncludedTransUnionIndicator: true,
          },
          CREDIT_REQUEST_DATA_DETAIL: { CreditReportRequestActionType: orderId ? "StatusQuery" : "Submit" },
        },
      },
    },
  },
  SERVICE_PRODUCT: { SERVICE_PRODUCT_REQUEST: { SERVICE_PRODUCT_DETAIL: creditOrderInXml } },
  ...(orderId && {
    SERVICE_PRODUCT_FULFILLMENT: { SERVICE_PRODUCT_FULFILLMENT_DETAIL: { VendorOrderIdentifier: orderId } },
  }),
});

/** The MISMO 3.4 message that buys a tri-merge report or, with an `orderId`, asks how that order stands. */
export function mismoRequest(parties, orderId) {
  const deal = {
    PARTIES: { PARTY: parties.map(partyOf) },
    RELATIONSHIPS: { RELATIONSHIP: parties.map(relationshipOf) },
    SERVICES: { SERVICE: serviceOf(orderId) },
  };
  return builder.build({
    "?xml": { "@_version": "1.0", "@_encoding": "utf-8" },
    MESSAGE: {
      "@_xmlns": "http://www.mismo.org/residential/2009/schemas",
      "@_xmlns:xlink": "http://www.w3.org/1999/xlink",
      "@_MessageType": "Request",
      ABOUT_VERSIONS: { ABOUT_VERSION: { DataVersionIdentifier: "201703" } },
      DEAL_SETS: { DEAL_SET: { DEALS: { DEAL: deal } } },
    },
  });
}
