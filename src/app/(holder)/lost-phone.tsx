export { LostPhone as default } from "@/components/account/LostPhone";
