<resources>
    <string name="app_name">Bambalina</string>
</resources>
