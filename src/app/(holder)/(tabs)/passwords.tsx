export { PasswordList as default } from "@/components/passwords/PasswordList";
