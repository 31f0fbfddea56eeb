<resources>
    <color name="accent">#AA4EFF</color>
    <color name="bootsplash_background">#000009</color>
</resources>
