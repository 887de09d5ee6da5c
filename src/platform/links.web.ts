import type { Links } from "@/services/device";

export const links: Links = {
  async open(url) {
    if (/^https?:/i.test(url)) window.open(url, "_blank", "noopener,noreferrer");
    else if (/^(tel|sms|mailto):/i.test(url)) window.location.assign(url);
    else return false;
    return true;
  },
};
