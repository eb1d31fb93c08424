<?xml version="1.0" encoding="utf-8"?>
<!-- A debug build loads its bundle from Metro, at any address. -->
<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>
