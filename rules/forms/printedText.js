export const joined = (parts, separator = ", ") => parts.filter(Boolean).join(separator);

export const addressLine = ({ street, street2, city, state, zip }) =>
  joined([street, street2, city, joined([state, zip], " ")]);

export const addressInLine = (address) => joined([addressLine(address), address.country]);

export const isWholeAddress = ({ street, city, state, zip, country }) =>
  Boolean(street && city && (country || (state && zip)));
