<?xml version="1.0" encoding="utf-8"?>
<!-- view-shot writes to either cache; react-native-share's own provider covers only the internal one. -->
<paths>
    <cache-path name="cache" path="." />
    <external-cache-path name="external_cache" path="." />
</paths>
